import AxeBuilder from '@axe-core/playwright';
import { expect } from './browser-test';

export async function findAccessibilityViolations(page) {
  // Legacy mode runs in the page itself. The default opens a second page, which only frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

export async function expectNoAccessibilityViolations(page) {
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

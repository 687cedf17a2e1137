import AxeBuilder from '@axe-core/playwright';
import { expect } from './browser-test';

export async function expectNoAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

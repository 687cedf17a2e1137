import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

/** `globeRadius` and `cornerRadius` are percentages of `size`. Without a corner radius there is no background. */
const ICONS = [
  { name: 'icon', size: 1024, globeRadius: 30, cornerRadius: 0 },
  { name: 'logo', size: 512, globeRadius: 30, cornerRadius: 24 },
  { name: 'adaptive-icon', size: 1024, globeRadius: 20 },
  { name: 'notification-icon', size: 96, globeRadius: 42 },
];

function drawIcon({ globeRadius, cornerRadius }: (typeof ICONS)[number]): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="#14171F"/>`;
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${background}
    <g transform="translate(50 50) scale(${globeRadius})" fill="none" stroke="#FFFFFF" stroke-width="0.15" stroke-linejoin="round">
      <circle r="1"/>
      <path d="M-1 0H1M0-1A1.4 1.4 0 0 0 0 1A1.4 1.4 0 0 0 0-1Z"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(drawIcon(icon));
  const path = fileURLToPath(new URL(`../apps/mobile/assets/${icon.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: icon.cornerRadius !== 0 });
}
await browser.close();

import { expect } from '@playwright/test';
import { findAccessibilityViolations } from './findAccessibilityViolations';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

const LAYOUT_DELAY_MS = 400;
const AUDITED_WIDTH = 390;
const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
];

// For example, SCREENSHOT_VARIANTS='light-390|dark-360' captures two of the six.
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const VARIANTS = DEVICES.flatMap((device) =>
  ['light', 'dark'].map((colorScheme) => ({
    label: `${colorScheme}-${device.viewport.width}`,
    colorScheme,
    ...device,
  })),
).filter(({ label }) => variantPattern.test(label));

export async function captureVariants(page, { feature, language, name }) {
  const initialViewport = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  for (const { label, colorScheme, viewport, insets } of VARIANTS) {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${feature}-${language}-${label}/${name}.png`,
    });

    if (language === 'en' && viewport.width === AUDITED_WIDTH) {
      expect.soft(await findAccessibilityViolations(page), `${name} ${label}`).toEqual([]);
    }
  }
  await page.setViewportSize(initialViewport);
}

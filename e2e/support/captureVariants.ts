import { expect } from '@playwright/test';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import { setFontScale } from './fontScale';

export const SCREENSHOT_DIRECTORY = 'build/screenshots';

const LAYOUT_DELAY_MS = 400;
const AUDITED_WIDTH = 390;
const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 1024, height: 768 }, insets: { top: 24, bottom: 20 } },
];

const ALL_VARIANTS = [
  ...DEVICES.flatMap((device) =>
    ['light', 'dark'].map((colorScheme) => ({
      label: `${colorScheme}-${device.viewport.width}`,
      colorScheme,
      ...device,
    })),
  ),
  { label: 'large-text', colorScheme: 'light', fontScale: 2, ...DEVICES[0] },
];

// For example, SCREENSHOT_VARIANTS='light-390|large-text' captures two of the seven.
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const VARIANTS = ALL_VARIANTS.filter(({ label }) => variantPattern.test(label));

export async function captureVariants(page, { feature, language, name }) {
  const initialViewport = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  for (const { label, colorScheme, viewport, insets, fontScale } of VARIANTS) {
    // react-native-web misses a change of scheme in a frame that also resizes.
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (fontScale) {
      // The first pass can change the layout, and the second scales the text that it mounted.
      for (let passIndex = 0; passIndex < 2; passIndex += 1) {
        await setFontScale(page, fontScale);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
      }
    }
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${feature}-${language}-${label}/${name}.png`,
    });

    if (language === 'en' && viewport.width === AUDITED_WIDTH) {
      expect.soft(await findAccessibilityViolations(page), `${name} ${label}`).toEqual([]);
    }
  }
  await setFontScale(page, 1);
  await page.setViewportSize(initialViewport);
}

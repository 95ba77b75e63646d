import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=link], [role=radio], [role=switch], [role=tab]';

/** Describes the serious axe violations and the undersized touch targets on `page`. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, and its screen reader scrolls to the focused element.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );

  const undersizedTargets = await page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `target-size: ${control.ariaLabel ?? control.textContent}`),
    MIN_TARGET_SIZE,
  );
  return [...seriousViolations, ...undersizedTargets];
}

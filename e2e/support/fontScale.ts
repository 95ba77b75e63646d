// Emulates the system's text size, which react-native-web fixes at 100%.

/** Makes `bundle` report the `fontScale` that `setFontScale` sets. */
export function patchFontScale(bundle) {
  return bundle.replace(/fontScale: ?1,/g, 'fontScale: globalThis.kursoFontScale ?? 1,');
}

/** Sizes every rendered text as a phone does, by its `allowFontScaling` and `maxFontSizeMultiplier`. */
export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    function findTextProps(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !/^Text(Input)?$/.test(fiber.type?.displayName)) fiber = fiber.return;
      return fiber?.memoizedProps;
    }

    function prepareScaling(element, multiplier) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = {
        fontSize: `calc(${fontSize} * ${multiplier})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`,
      };
      // An animation overrides the styles without changing what React manages.
      return () => element.animate(keyframe, { fill: 'forwards' });
    }

    globalThis.kursoFontScale = scale;
    globalThis.kursoTextScalings?.forEach((animation) => animation.cancel());
    globalThis.kursoTextScalings = [
      ...document.querySelectorAll('[dir=auto], span, input, textarea'),
    ]
      .map((element) => ({ element, props: findTextProps(element) }))
      .filter(({ props }) => scale !== 1 && props && props.allowFontScaling !== false)
      .map(({ element, props }) =>
        prepareScaling(element, Math.min(scale, props.maxFontSizeMultiplier ?? scale)),
      )
      .map((applyScaling) => applyScaling());
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
}

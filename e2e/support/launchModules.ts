/** Runs in the page: wraps Metro's `__d` to record which module factories run before `selector` exists. */
function installRecorder(selector) {
  const evaluatedIndexes = [];
  let definedCount = 0;
  let defineModule;

  function defineRecordedModule(factory, ...definition) {
    const index = definedCount++;
    defineModule(
      (...factoryArguments) => {
        evaluatedIndexes.push(index);
        factory(...factoryArguments);
      },
      ...definition,
    );
  }

  Object.defineProperty(globalThis, '__d', {
    get: () => defineRecordedModule,
    set: (value) => (defineModule = value),
  });
  new MutationObserver(() => {
    if (!document.querySelector(selector)) return;
    globalThis.launchRecord ??= { definedCount, evaluatedIndexes: [...evaluatedIndexes] };
  }).observe(document, { childList: true, subtree: true });
}

/** Runs `loadPage` and returns the paths of the modules evaluated before `selector` is rendered. */
export async function getLaunchModules(page, selector, loadPage) {
  await page.addInitScript(installRecorder, selector);
  await loadPage();
  const record = await page.waitForFunction(() => globalThis.launchRecord);
  const { definedCount, evaluatedIndexes } = await record.jsonValue();

  const bundleUrl = await page.locator('script[src]').evaluate((script) => script.src);
  const { sources } = await (await fetch(bundleUrl.replace('.bundle', '.map'))).json();
  // The source map lists Metro's runtime first, then the modules in the order of their definition.
  const modulePaths = sources.slice(-definedCount);
  return evaluatedIndexes.map((index) => modulePaths[index]);
}

/** Returns the modules that a second launch evaluates before the converter's first frame. */
export async function getConverterLaunchModules(app, layout) {
  await app.launchApp({ settings: { layout } });
  await app.waitForRates();
  return getLaunchModules(app.page, '[aria-label=Backspace]', () => app.restartApp());
}

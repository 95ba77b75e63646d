import { expect, test } from './support/fixtures';
import { getConverterLaunchModules } from './support/launchModules';

const DEFERRED_MODULE_PATTERNS = [
  /node_modules\/(victory|papaparse|zod|kysely|react-hook-form|@gorhom\/bottom-sheet|@shopify)/,
  /src\/(domain|screens)\/(importExport|portfolios?|scan)\//,
  /src\/locales\/(es|ru)\//,
];

for (const layout of ['modern', 'classic']) {
  test(`the ${layout} converter's first frame evaluates no deferred module`, async ({ app }) => {
    const paths = await getConverterLaunchModules(app, layout);

    expect(paths).toContainEqual(expect.stringContaining('converter/Keypad.tsx'));
    expect(
      paths.filter((path) => DEFERRED_MODULE_PATTERNS.some((pattern) => pattern.test(path))),
    ).toEqual([]);
  });
}

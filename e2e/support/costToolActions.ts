export async function openRowAction(app, code, actionName) {
  await app.pressButton(app.t('converter.row.options', { code }));
  await app.pressButton(actionName);
}

/** Sets the converter's past date to the picker's day and month in `year`. */
export async function pickPastYear(app, year) {
  await app.pressButton(app.t('costTools.past.title'));
  await app.page.getByLabel('Year', { exact: true }).fill(String(year));
  await app.pressButton(app.t('common.done'));
}

/** Drags from the middle of the chart to the right, and leaves the pointer down. */
export async function dragAcrossChart(page, chartLabel) {
  const chart = page.getByRole('img', { name: chartLabel });
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.65, y + height / 2, { steps: 5 });
}

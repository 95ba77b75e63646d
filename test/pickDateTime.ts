import { enterText, pressButton } from './renderApp';

async function fillPicker(fieldLabel, columnLabels, values) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  for (const [index, label] of columnLabels.entries()) await enterText(label, values[index]);
  await pressButton('Done');
}

/** Sets the `DateField` labelled `fieldLabel` to `date` (`YYYY-MM-DD`) through the fake picker. */
export function pickDate(fieldLabel, date) {
  return fillPicker(fieldLabel, ['Year', 'Month', 'Day'], date.split('-'));
}

/** Sets the `TimeField` labelled `fieldLabel` to `timeOfDay` (`HH:MM`) through the fake picker. */
export function pickTime(fieldLabel, timeOfDay) {
  return fillPicker(fieldLabel, ['Hour', 'Minute'], timeOfDay.split(':'));
}

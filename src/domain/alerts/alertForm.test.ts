import { createDailyRule, createOnceRule, createPercentRule } from '../../../test/alertFactories';
import { alertFormSchema } from './alertForm';

const VALUES = {
  base: 'USD',
  quote: 'MXN',
  type: 'once',
  targetRate: '17.5',
  direction: 'above',
  thresholdPct: '5',
  timeOfDay: '09:00',
};

it.each([
  [{ targetRate: '0,25' }, createOnceRule('0.25')],
  [{ targetRate: '1.125' }, createOnceRule('1.125')],
  [{ type: 'percent', thresholdPct: '1000' }, createPercentRule('1000')],
  [{ type: 'daily', targetRate: '', thresholdPct: '' }, createDailyRule('09:00')],
])('accepts %j', (fields, expectedRule) => {
  expect(alertFormSchema.parse({ ...VALUES, ...fields })).toEqual(expectedRule);
});

it.each([
  ['once', 'targetRate', '', 'notNumber'],
  ['once', 'targetRate', '1.2.3', 'notNumber'],
  ['once', 'targetRate', '0', 'notPositive'],
  ['once', 'targetRate', '1000000000000001', 'targetTooLarge'],
  ['once', 'targetRate', `0.${'1'.repeat(41)}`, 'tooPrecise'],
  ['percent', 'thresholdPct', '-1', 'notPositive'],
  ['percent', 'thresholdPct', '1000.1', 'thresholdTooLarge'],
])('rejects a %s alert with %s=%j as %s', (type, name, text, message) => {
  const { error } = alertFormSchema.safeParse({ ...VALUES, type, [name]: text });

  expect(error.issues).toMatchObject([{ path: [name], message }]);
});

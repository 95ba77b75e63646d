import fc from 'fast-check';
import { createDailyRule, createOnceRule, createPercentRule } from '../../../test/alertFactories';
import { createRatesPerUsd } from '../../../test/factories';
import { Decimal } from '../money/decimal';
import { getLocaleNumberFormat, PLAIN_NUMBER_FORMAT } from '../money/numberFormat';
import { alertFormSchema } from './alertForm';
import {
  changeAsset,
  changeTarget,
  createDefaultValues,
  createRuleValues,
  swapPair,
} from './alertFormValues';

const CONTEXT = { ratesPerUsd: createRatesPerUsd(), numberFormat: PLAIN_NUMBER_FORMAT };
const VALUES = createDefaultValues({ base: 'USD', quote: 'MXN' }, CONTEXT);

it('suggests a target 1% above the rate', () => {
  expect(VALUES).toMatchObject({ targetRate: '17.27', direction: 'above' });
});

it('suggests no target without a rate', () => {
  expect(createDefaultValues(VALUES, { ...CONTEXT, ratesPerUsd: {} }).targetRate).toBe('');
});

it.each([
  createOnceRule('1234.567', { direction: 'below' }),
  createPercentRule('0.125'),
  createDailyRule('23:59'),
])('returns a $type rule unchanged through a form with decimal commas', (rule) => {
  const context = { ...CONTEXT, numberFormat: getLocaleNumberFormat('ru-RU') };

  expect(alertFormSchema.parse(createRuleValues(rule, context))).toEqual(rule);
});

it.each([
  ['17.11', 'above'],
  ['17.09', 'below'],
])('prefills the direction from 17.1 to %s as %s', (text, expectedDirection) => {
  expect(changeTarget(VALUES, text, CONTEXT).direction).toBe(expectedDirection);
});

it('inverts the target and the direction with the pair', () => {
  expect(swapPair({ ...VALUES, targetRate: '20' }, CONTEXT)).toMatchObject({
    base: 'MXN',
    quote: 'USD',
    targetRate: '0.05',
    direction: 'below',
  });
});

it('restores a target of up to four digits after two swaps', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: -10, max: 4 }),
      (digits, exponent) => {
        const values = { ...VALUES, targetRate: new Decimal(digits).shiftedBy(exponent).toFixed() };

        expect(swapPair(swapPair(values, CONTEXT), CONTEXT)).toEqual(values);
      },
    ),
  );
});

it('suggests a new target for a new asset', () => {
  expect(changeAsset(VALUES, 'quote', 'RUB', CONTEXT)).toMatchObject({
    quote: 'RUB',
    targetRate: '91.1',
  });
});

it('swaps the pair if the opposite asset is selected', () => {
  expect(changeAsset(VALUES, 'quote', 'USD', CONTEXT)).toMatchObject({ base: 'MXN', quote: 'USD' });
});

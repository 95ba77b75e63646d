import { createDailyRule, createOnceRule, createPercentRule } from '../../../test/alertFactories';
import { Decimal } from '../money/decimal';
import { getTargetDistance, getTargets } from './targetRate';

const RATE = new Decimal(20);

it.each([
  ['a target above', createOnceRule('21'), null, '5'],
  ['a target below', createOnceRule('19.5', { direction: 'below' }), null, '2.5'],
  ['a target at the rate', createOnceRule('20'), null, undefined],
  ['a passed target', createOnceRule('19'), null, undefined],
  ['the nearer bound of a percent alert', createPercentRule('10'), new Decimal(19), '4.5'],
  ['a threshold with no positive lower bound', createPercentRule('200'), new Decimal(30), '350'],
  ['a percent alert without refRate', createPercentRule('10'), null, undefined],
  ['a daily alert', createDailyRule(), RATE, undefined],
])('measures the distance from 20 for %s', (_title, rule, refRate, expectedPercentage) => {
  expect(getTargetDistance(RATE, getTargets(rule, refRate))?.toFixed()).toBe(expectedPercentage);
});

import { createRatesPerUsd } from '../../../test/factories';
import { Decimal } from '../money/decimal';
import { compareOffer } from './customRate';

function compareWithMarket(amount, exchangePair, rate, ratePair) {
  const offer = {
    amount: new Decimal(amount),
    exchangePair: exchangePair.split('/'),
    rate: new Decimal(rate),
    ratePair: ratePair.split('/'),
  };
  return compareOffer(offer, createRatesPerUsd({ MXN: 20 }));
}

it.each([
  [100, 'USD/MXN', 19, 'USD/MXN', ['1900', '-100', '-5']],
  [100, 'USD/MXN', 0.0625, 'MXN/USD', ['1600', '-400', '-20']],
  [1000, 'MXN/USD', 25, 'USD/MXN', ['40', '-10', '-20']],
  [1000, 'MXN/USD', 0.051, 'MXN/USD', ['51', '1', '2']],
])(
  'exchanges %d %s at %d %s for the amount, difference and percentage %j',
  (amount, exchangePair, rate, ratePair, expected) => {
    const { offeredAmount, difference } = compareWithMarket(amount, exchangePair, rate, ratePair);

    expect([offeredAmount, difference.amount, difference.percentage].map(String)).toEqual(expected);
  },
);

it('marks a rate entered in the wrong direction as implausible', () => {
  expect(compareWithMarket(100, 'USD/MXN', 19, 'MXN/USD').isPlausible).toBe(false);
});

it('returns null without a market rate', () => {
  expect(compareWithMarket(100, 'USD/KWD', 0.3, 'USD/KWD')).toBeNull();
});

import { createRatesPerUsd, getAsset } from '../../../test/factories';
import { Decimal } from '../money/decimal';
import { getLocaleNumberFormat, PLAIN_NUMBER_FORMAT } from '../money/numberFormat';
import { createConversionFormatter } from './conversionFormatter';

function convertText(
  typedText,
  sourceCode,
  targetCode,
  { carriedValue = '', numberFormat = PLAIN_NUMBER_FORMAT, feeFactor } = {},
) {
  const formatConversion = createConversionFormatter({
    source: getAsset(sourceCode),
    targets: [getAsset(targetCode)],
    ratesPerUsd: createRatesPerUsd({ VND: 25000, IDR: 16000, CHF: 0.000012, PLN: 3, GBP: 0.015 }),
    numberFormat,
    feeFactor,
  });
  return formatConversion({ carriedValue, typedText });
}

it.each([
  ['100+50', 'USD', 'MXN', '2565.00'],
  ['1', 'VND', 'USD', '<0.01'],
  ['1000000', 'IDR', 'USD', '62.50'],
  ['5000000', 'USD', 'CHF', '60.00'],
  ['1', 'PLN', 'GBP', '0.01'],
  ['', 'USD', 'MXN', '0.00'],
  ['1÷0', 'USD', 'MXN', '—'],
  ['1', 'USD', 'KWD', '—'],
])('shows %j %s in %s as %s', (text, sourceCode, targetCode, expected) => {
  expect(convertText(text, sourceCode, targetCode).amountTextByCode[targetCode]).toBe(expected);
});

it('shows a single number as typed', () => {
  expect(convertText('1.', 'USD', 'MXN')).toMatchObject({
    expressionText: '',
    amountTextByCode: { USD: '1.' },
  });
});

it('formats the expression with a rounded carried value and spaced operators', () => {
  const conversion = convertText('×−2+1000.5', 'USD', 'MXN', {
    carriedValue: '1234.5678',
    numberFormat: getLocaleNumberFormat('es-ES'),
  });

  expect(conversion.expressionText).toBe('1.234,57 × −2 + 1.000,5');
});

it('shows the cap instead of a larger typed number', () => {
  expect(convertText('9'.repeat(16), 'USD', 'MXN')).toMatchObject({
    isCapped: true,
    amountTextByCode: { USD: '1000000000000000.00' },
  });
});

it('applies feeFactor to the target and not to the source', () => {
  const conversion = convertText('60+40', 'USD', 'MXN', { feeFactor: new Decimal('1.025') });

  expect(conversion.amountTextByCode).toEqual({ USD: '100.00', MXN: '1752.75' });
});

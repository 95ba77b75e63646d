import type { TextFile } from './createFakeFileTransfer';

const HEADER = 'portfolio,asset,quantity,unit_price,price_currency,date,note';

export function createCsvFile(rows: string[], name = 'purchases.csv', header = HEADER): TextFile {
  return { name, text: [header, ...rows].join('\r\n') };
}

/** Returns `rowCount` distinct purchases. They are all rejected if `assetCode` is unknown. */
export function createLargeFile(rowCount: number, assetCode = 'BTC'): TextFile {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Trading,${assetCode},0.001,${40_000 + index},USD,2026-0${(index % 9) + 1}-15,`,
  );
  return createCsvFile(rows, 'trades.csv');
}

export const FILE_WITH_ERRORS = createCsvFile([
  'Long term,BTC,0.25,60000,USD,2026-03-12,First buy',
  'Long term,BTC,0.25,40000,USD,2026-06-02,',
  'Trip to Oaxaca,MXN,90000,0.05687,USD,2026-08-09,',
  'Long term,BTX,0.1,61000,USD,2026-08-20,',
  'Trip to Oaxaca,USD,ten,17.1,MXN,2026-09-01,',
  'Long term,BTC,-0.1,64935.06,USD,2026-09-14,',
  'Trip to Oaxaca,USD,400,17.25,MXN,2026-09-20,Hotel',
]);

export const RUSSIAN_FILE = createCsvFile(
  [
    'Отпуск;BTC;0,5;60 000,00;USD;06.01.2026;премия;Биржа',
    'Отпуск;USD;1 500;92,40 ₽;RUB;14.02.2026;;Банк',
    'Отпуск;EUR;800;99,15 ₽;RUB;03.04.2026;;Банк',
    'Отпуск;BTC;-2;65 000,00;USD;20.05.2026;;Биржа',
  ],
  'Покупки.csv',
  '\ufeffПортфель;Актив;Количество;Цена;Валюта;Дата;Заметка;Где',
);

export const BACKUP_FILE: TextFile = {
  name: 'kurso-2026-09-30.json',
  text: JSON.stringify([
    {
      name: 'Rainy day',
      displayCurrency: 'MXN',
      purchases: [
        {
          assetCode: 'USD',
          quantity: '2500',
          unitPrice: '17.4',
          priceCurrency: 'MXN',
          date: '2026-05-04',
        },
      ],
    },
    { name: 'Next year', displayCurrency: 'USD', purchases: [] },
  ]),
};

export const PDF_FILE: TextFile = { name: 'statement.pdf', text: '%PDF-1.7' };

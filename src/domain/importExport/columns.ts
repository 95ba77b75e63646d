import type { ImportField } from './importTypes';

/**
 * The accepted headers of each field, most specific first. Export writes the first. "Amount" is
 * absent because it means a quantity in some files and a total price in others.
 */
const HEADERS_BY_FIELD: Record<ImportField, string> = {
  portfolioName: 'portfolio, portfolio name, portafolio, cartera, портфель',
  assetCode: 'asset, asset code, activo, актив, ticker, тикер, symbol, símbolo, coin, монета',
  quantity: 'quantity, cantidad, количество, qty, кол-во, units, unidades',
  unitPrice: `unit_price, price per unit, precio unitario, precio por unidad, цена за единицу,
    цена за ед, price, precio, цена`,
  priceCurrency: `price_currency, moneda del precio, moneda de precio, divisa del precio,
    валюта цены, currency, moneda, divisa, валюта`,
  date: 'date, date ISO, purchase date, fecha de compra, дата покупки, fecha, дата',
  note: `note, notes, nota, notas, заметка, заметки, примечание, примечания, comment, comments,
    comentario, comentarios, комментарий, memo`,
  fee: 'fee, fees, commission, comisión, comisiones, комиссия',
  feeCurrency: 'fee_currency, moneda de la comisión, валюта комиссии',
  side: `side, buy/sell, transaction type, tipo de operación, тип операции, operation, operación,
    операция, action, type, tipo, тип`,
};

export const REQUIRED_FIELDS: readonly ImportField[] = [
  'portfolioName',
  'assetCode',
  'quantity',
  'unitPrice',
  'priceCurrency',
  'date',
];

export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD) as readonly ImportField[];

const FIELD_ALIASES = IMPORT_FIELDS.map((field) => ({
  field,
  aliasKeys: HEADERS_BY_FIELD[field].split(',').map(getHeaderKey),
}));

/** The index of each field's cell in a row. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;

export function getColumnName(field: ImportField): string {
  const headers = HEADERS_BY_FIELD[field];
  return headers.slice(0, headers.indexOf(','));
}

/** Returns a key that ignores case, accents, spaces and punctuation. `Fee %` is not a fee. */
export function getHeaderKey(header: string): string {
  return header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-zа-я\d%]/g, '');
}

export function findColumnIndexes(headers: readonly string[]): ColumnIndexes {
  const headerKeys = headers.map(getHeaderKey);
  const columnIndexes: ColumnIndexes = {};
  for (const { field, aliasKeys } of FIELD_ALIASES) {
    const aliasKey = aliasKeys.find((key) => headerKeys.includes(key));
    if (aliasKey !== undefined) columnIndexes[field] = headerKeys.indexOf(aliasKey);
  }
  return columnIndexes;
}

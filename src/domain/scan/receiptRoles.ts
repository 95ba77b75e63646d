import { createKeywordPattern } from './keywordPattern';

export type ReceiptRole =
  'amountDue' | 'total' | 'subtotal' | 'rounding' | 'payment' | 'change' | 'adjustment' | 'item';

const TAX = 'tax(?!i) gst vat> hst sst iva> i\\.v\\.a ieps impuesto ндс налог';
const TOTAL = 't[o0a]ta[l1i] tota> tot> ttl> итог всего';
const AMOUNT_DUE = `grand_total gran_total nett?> final rounded payable (total|amount|amt|balance)_due
  to_pay> to_be_paid a_pagar neto> к_оплате`;
const SUBTOTAL =
  'sub_t(o?ta?l|ot) gross amount amt> balance due> importe monto suma> подытог сумма';
const ROUNDING = 'round rnd adj redondeo округл';
const CHANGE = 'change cambio vuelto сдача';
const PAYMENT = `cash>(?!_round) tender paid pay(ment)?> received accepted visa master amex credit debit card>
  efectivo pago> pagado recibido tarjeta cr[eé]dito d[eé]bito
  наличн безнал карт(а|ой)> электрон получено оплата оплачено внесено`;
const DISCOUNT = 'disc saving saved? coupon voucher promo descuento ahorr скидк экономи';
const EXTRA = `qty quantity items?> points? stamp tip> gratuity service suggested
  art[ií]culos piezas puntos propina бонус балл чаевые`;

const ANY_KEYWORD_PATTERN = createKeywordPattern(
  [TOTAL, AMOUNT_DUE, SUBTOTAL, ROUNDING, CHANGE, PAYMENT, TAX].join(' '),
);
const SUM_PATTERN = createKeywordPattern(`${TOTAL} ${AMOUNT_DUE} ${SUBTOTAL}`);
const ADJUSTMENT_PATTERN = createKeywordPattern(`${TAX} ${DISCOUNT} ${EXTRA}`);
const INCLUSION_PATTERN = createKeywordPattern(
  'inc(?!luded|ludes) with> w/ after con> со?> (iva|tax|gst|vat)_inc',
);

/** The first match decides. */
const ROLE_PATTERNS: [ReceiptRole, RegExp][] = [
  ['change', createKeywordPattern(CHANGE)],
  [
    'subtotal',
    createKeywordPattern('sub_t total_include[ds] excl? before without sin> antes подытог без>'),
  ],
  ['adjustment', ADJUSTMENT_PATTERN],
  ['amountDue', createKeywordPattern(AMOUNT_DUE)],
  ['payment', createKeywordPattern(PAYMENT)],
  ['total', createKeywordPattern(TOTAL)],
  ['rounding', createKeywordPattern(ROUNDING)],
  ['subtotal', createKeywordPattern(SUBTOTAL)],
];

/** Classifies the lowercase `label` of an amount on a receipt. */
export function getReceiptRole(label: string): ReceiptRole {
  if (!ANY_KEYWORD_PATTERN.test(label)) return 'item';

  const subject = removeQualifiers(label);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0] ?? 'item';
}

/** Reduces `items 3 total incl. tax` to `total`, so that it is not taken for a count or a tax. */
function removeQualifiers(label: string): string {
  const subject = label.replace(/^\D*\d+ (?=[a-zа-я])/, (count) =>
    SUM_PATTERN.test(label.slice(count.length)) ? '' : count,
  );
  const inclusionIndex = subject.search(INCLUSION_PATTERN);
  const head = subject.slice(0, Math.max(inclusionIndex, 0));
  return SUM_PATTERN.test(head) ? head : subject;
}

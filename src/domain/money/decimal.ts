import BigNumber from 'bignumber.js';

export const QUOTIENT_DECIMALS = 40;

/**
 * The number type for all money, quantities and rates. Addition, subtraction and multiplication
 * are exact; a quotient keeps 40 decimal places. The constructor throws on non-numeric text.
 */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: QUOTIENT_DECIMALS,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
  // `toString` and JSON never use an exponent.
  EXPONENTIAL_AT: 1e9,
});
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the instance type of the constructor
export type Decimal = BigNumber;

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);

/** The largest magnitude that the app accepts as an amount. */
export const MAX_AMOUNT = new Decimal('1e15');

import { Decimal, ONE } from '../money/decimal';

export type PlanKind = 'individual' | 'family';
export type PlanPeriod = 'weekly' | 'monthly' | 'yearly';

export interface Product {
  /** The product id in the store. */
  id: string;
  kind: PlanKind;
  period: PlanPeriod;
}

export interface Plan extends Product {
  price: Decimal;
  currencyCode: string;
  /** `price` as the store formats it. */
  displayPrice: string;
}

/** In the order that the Paywall lists them. */
export const PRODUCTS: readonly Product[] = [
  { id: 'kurso.individual.yearly', kind: 'individual', period: 'yearly' },
  { id: 'kurso.individual.monthly', kind: 'individual', period: 'monthly' },
  { id: 'kurso.individual.weekly', kind: 'individual', period: 'weekly' },
  { id: 'kurso.family.yearly', kind: 'family', period: 'yearly' },
  { id: 'kurso.family.monthly', kind: 'family', period: 'monthly' },
];

export function getPricePerMonth(yearlyPlan: Plan): Decimal {
  return yearlyPlan.price.div(12);
}

/** Returns what a yearly `plan` saves against paying monthly, rounded down, or null if nothing. */
export function getSavingPercentage(plan: Plan, plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find(({ kind, period }) => kind === plan.kind && period === 'monthly');
  if (plan.period !== 'yearly' || !monthlyPlan) return null;
  const percentage = ONE.minus(getPricePerMonth(plan).div(monthlyPlan.price)).times(100);
  return percentage.gte(1) ? percentage.integerValue(Decimal.ROUND_DOWN).toNumber() : null;
}

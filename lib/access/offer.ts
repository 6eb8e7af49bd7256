import type { Plan } from '@/types/billing';

export const TRIAL_DAYS = 7;

/** The only place that prices are written. They must match the products set up in the stores. */
const PRICES_USD: Record<Plan, number> = { monthly: 6.99, yearly: 39.99 };

const MONTHS_IN_YEAR = 12;

const PERIODS: Record<Plan, string> = { monthly: 'month', yearly: 'year' };

function formatPrice(priceUsd: number): string {
  return `$${priceUsd.toFixed(2)}`;
}

export function priceOf(plan: Plan): string {
  return formatPrice(PRICES_USD[plan]);
}

export function priceWithPeriod(plan: Plan): string {
  return `${priceOf(plan)} a ${PERIODS[plan]}`;
}

export const YEARLY_PRICE_A_MONTH = formatPrice(PRICES_USD.yearly / MONTHS_IN_YEAR);

export const YEARLY_SAVING_PCT = Math.floor(
  100 * (1 - PRICES_USD.yearly / (MONTHS_IN_YEAR * PRICES_USD.monthly)),
);

import type { Plan } from '../services/billing';

const MONTHS_PER_YEAR = 12;
const periodNames = { monthly: 'month', yearly: 'year' };

export function formatPlanPrice({
  price,
  currencyCode,
}: Pick<Plan, 'price' | 'currencyCode'>): string {
  return price.toLocaleString('en-US', { style: 'currency', currency: currencyCode });
}

export function describePlan(plan: Plan): { title: string; subtitle: string } {
  if (plan.id === 'monthly') return { title: 'Monthly', subtitle: 'Cancel any time' };
  const monthlyPrice = formatPlanPrice({ ...plan, price: plan.price / MONTHS_PER_YEAR });
  return { title: 'Yearly', subtitle: `${monthlyPrice} a month` };
}

/** The saving of a yearly `plan` against twelve monthly payments, rounded down; null if none. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'yearly' || !monthlyPlan) return null;
  const percent = Math.floor(100 - (100 * plan.price) / (monthlyPlan.price * MONTHS_PER_YEAR));
  return percent > 0 ? percent : null;
}

export function describeOffer(plan: Plan): { actionLabel: string; renewalTerms: string } {
  const rate = `${formatPlanPrice(plan)} a ${periodNames[plan.id]}`;
  const renewal = 'Renews until canceled.';
  return plan.trialDays === null
    ? { actionLabel: 'Subscribe', renewalTerms: `${rate}. ${renewal}` }
    : {
        actionLabel: `Start ${plan.trialDays}-day free trial`,
        renewalTerms: `Then ${rate}. ${renewal}`,
      };
}

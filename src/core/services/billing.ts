export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  /** Per billing period, in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Null once the store account has used its trial. */
  trialDays: number | null;
};

/** An active subscription, as the store reports it. */
export type StoreEntitlement = {
  tier: 'trial' | 'pro';
  expiresAt: string;
  willRenew: boolean;
  /** The proof of purchase, which the server verifies. */
  receipt: string;
};

/** The app store. Each method rejects if the store fails or is unreachable. */
export type BillingService = {
  getPlans: () => Promise<Plan[]>;
  /** Resolves to null if the user cancels. */
  purchase: (planId: PlanId) => Promise<StoreEntitlement | null>;
  /** Fetches the store account's subscription. Resolves to null if none is active. */
  restore: () => Promise<StoreEntitlement | null>;
  /** Reads the subscription that this device knows of, without prompting the user. */
  getEntitlement: () => Promise<StoreEntitlement | null>;
};

/** The service of a build without a billing vendor. */
export const billingWithoutPlans: BillingService = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`planId ${planId} cannot be purchased: this build offers no plans`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};

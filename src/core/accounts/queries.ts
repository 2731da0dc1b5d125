import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteAccount,
  sendSignInCode,
  updateAccount,
  verifySignInCode,
  type AccountUpdate,
  type CodeRequest,
  type CodeVerification,
} from '../api/generated';
import { getProblem } from '../api/problem';
import { useServices } from '../services';
import { useAccountStore } from './hooks';
import { purchasePlan, restorePurchase, type PurchaseOutcome } from './purchasing';
import type { Plan, PlanId } from '../services/billing';

const PLANS_QUERY_KEY = ['plans'];

export function useSendCodeMutation(): UseMutationResult<void, Error, CodeRequest> {
  return useMutation({ mutationFn: (request: CodeRequest) => sendSignInCode(request) });
}

export function useVerifyCodeMutation(): UseMutationResult<void, Error, CodeVerification> {
  const store = useAccountStore();
  return useMutation({
    mutationFn: async (verification: CodeVerification) => {
      const { token, user } = await verifySignInCode(verification);
      store.updateCredentials({ session: { token, user, verifiedAtMs: Date.now() } });
    },
  });
}

export function useUpdateAccountMutation(): UseMutationResult<void, Error, AccountUpdate> {
  const store = useAccountStore();
  return useMutation({
    mutationFn: async (update: AccountUpdate) => {
      const user = await updateAccount(update);
      const { session } = store.getState().credentials;
      if (session?.user.id === user.id) store.updateCredentials({ session: { ...session, user } });
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const store = useAccountStore();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => store.updateCredentials({ session: null }),
    meta: {
      failureMessage: (error) => `Couldn’t delete your account. ${getProblem(error).message}`,
    },
  });
}

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  // Not kept between visits, because the store account can change outside the app.
  return useQuery({ queryKey: PLANS_QUERY_KEY, queryFn: () => billing.getPlans(), gcTime: 0 });
}

export type StoreRequest = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' };

export function useStoreMutation(): UseMutationResult<PurchaseOutcome, Error, StoreRequest> {
  const store = useAccountStore();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: StoreRequest) =>
      request.kind === 'purchase'
        ? purchasePlan(store, billing, request.planId)
        : restorePurchase(store, billing),
    // A purchase uses up the trial even if the server has not accepted its receipt.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PLANS_QUERY_KEY }),
  });
}

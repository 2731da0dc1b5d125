import { StackActions, useNavigation } from '@react-navigation/native';

import { useRequirePaidTier } from '@/core/accounts/hooks';
import type { DirectiveSummary } from '@/core/api/generated';
import { isInFreeTier } from '@/core/directives/labels';

/** Returns a function that opens Directive Detail, after the Paywall if the directive is paid. */
export function useOpenDirective(): (directive: DirectiveSummary) => void {
  const navigation = useNavigation();
  const requirePaidTier = useRequirePaidTier();
  return (directive) => {
    // Pushed, so that Back retraces a walk along a supersedure chain.
    const openDetail = (): void =>
      navigation.dispatch(StackActions.push('DirectiveDetail', { directiveId: directive.id }));
    if (isInFreeTier(directive)) openDetail();
    else requirePaidTier(openDetail);
  };
}

import type { ReactNode } from 'react';

import { LegalLinks } from '@/components/LegalLinks';
import { describeOffer } from '@/core/accounts/plans';
import type { useStoreMutation } from '@/core/accounts/queries';
import type { Plan } from '@/core/services/billing';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

type OfferProps = { plan: Plan | undefined; storeMutation: ReturnType<typeof useStoreMutation> };

export function Offer({ plan, storeMutation }: OfferProps): ReactNode {
  const { data: outcome, isPending, variables, mutate } = storeMutation;
  // This user has already paid.
  if (outcome === 'unverified') {
    return <Button label="Try again" onPress={() => mutate({ kind: 'restore' })} />;
  }
  if (!plan) return <LegalLinks />;

  const { actionLabel, renewalTerms } = describeOffer(plan);
  const isPurchasing = isPending && variables.kind === 'purchase';
  return (
    <>
      <Button
        label={isPurchasing ? 'Purchasing…' : actionLabel}
        isLoading={isPurchasing}
        disabled={isPending}
        onPress={() => mutate({ kind: 'purchase', planId: plan.id })}
      />
      <Column>
        <Text variant="footnote" color="textSecondary" align="center">
          {renewalTerms}
        </Text>
        <LegalLinks />
      </Column>
    </>
  );
}

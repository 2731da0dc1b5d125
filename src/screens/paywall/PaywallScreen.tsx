import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSavingPercent } from '@/core/accounts/plans';
import { usePlansQuery, useStoreMutation } from '@/core/accounts/queries';
import { useAccessCompletion } from '@/core/accounts/useAccessCompletion';
import type { PlanId } from '@/core/services/billing';
import { TextButton } from '@/ui/Button';
import { Hero } from '@/ui/Hero';
import { IconButton } from '@/ui/IconButton';
import { Logo } from '@/ui/Logo';
import { BottomBar, useContentPadding } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { Offer } from './Offer';
import { OutcomeBanner } from './OutcomeBanner';
import { PlanOption } from './PlanOption';
import { PlansPlaceholder } from './PlansPlaceholder';
import { ProBenefits } from './ProBenefits';
import { VerificationNotice } from './VerificationNotice';

/** Below this window height, the plans would not be visible after the logo and the benefits. */
const MIN_FULL_LAYOUT_HEIGHT = 760;
/** Below this window height, a bar with the offer and an outcome would cover the plans. */
const MIN_PINNED_OFFER_HEIGHT = 500;

export function PaywallScreen(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const isOfferPinned = height >= MIN_PINNED_OFFER_HEIGHT * fontScale;
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const contentPadding = useContentPadding();
  const plansQuery = usePlansQuery();
  const storeMutation = useStoreMutation();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  useAccessCompletion('Paywall');

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isRestoring = storeMutation.isPending && storeMutation.variables.kind === 'restore';
  const offer = <Offer plan={selectedPlan} storeMutation={storeMutation} />;

  return (
    <Column fill>
      <Hero style={[styles.header, { paddingTop }]}>
        <IconButton icon="close" label="Close" color="text" onPress={navigation.goBack} />
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore'}
          disabled={storeMutation.isPending}
          onPress={() => storeMutation.mutate({ kind: 'restore' })}
        />
      </Hero>
      <ScrollView bounces={false}>
        <Hero style={styles.hero}>
          {!isCompact && <Logo />}
          <Column gap="xs">
            <Text role="heading" variant="title">
              Tailscope Pro
            </Text>
            <Text color="textSecondary">From tail number to a report you can sign.</Text>
          </Column>
        </Hero>
        <Column gap="lg" style={[contentPadding, styles.content]}>
          <VerificationNotice />
          {!isCompact && <ProBenefits />}
          {plans.length === 0 ? (
            <PlansPlaceholder query={plansQuery} />
          ) : (
            <Column role="radiogroup" aria-label="Plan" gap="sm">
              {plans.map((plan) => (
                <PlanOption
                  key={plan.id}
                  plan={plan}
                  savingPercent={getSavingPercent(plan, plans)}
                  isSelected={plan === selectedPlan}
                  disabled={storeMutation.isPending}
                  onSelect={() => setSelectedPlanId(plan.id)}
                />
              ))}
            </Column>
          )}
          {!isOfferPinned && offer}
          {isCompact && <ProBenefits />}
        </Column>
      </ScrollView>
      {(isOfferPinned || storeMutation.isSuccess) && (
        <BottomBar>
          {storeMutation.isSuccess && <OutcomeBanner outcome={storeMutation.data} />}
          {isOfferPinned && offer}
        </BottomBar>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 0,
    paddingLeft: spacing.xs,
  },
  hero: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  content: { paddingTop: spacing.lg },
});

import { requestForegroundPermissionsAsync } from 'expo-location';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { APP_DISCLAIMER } from '@/core/disclaimer';
import { ONBOARDING_ID, onboardingStore } from '@/db/onboarding';
import { useUpdateRecord } from '@/db/recordHooks';
import { Button, TextButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Hero } from '@/ui/Hero';
import type { IconName } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Logo } from '@/ui/Logo';
import { useContentPadding } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

export function OnboardingScreen(): ReactNode {
  const colors = useColors();
  const contentPadding = useContentPadding();
  const paddingTop = useSafeAreaInsets().top;
  const updateOnboarding = useUpdateRecord(onboardingStore);
  const [acceptedAt, setAcceptedAt] = useState<string | null>(null);

  function completeOnboarding(acceptedDisclaimerAt: string): void {
    updateOnboarding.mutate({ id: ONBOARDING_ID, update: () => ({ acceptedDisclaimerAt }) });
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.hero }}
      contentContainerStyle={[contentPadding, styles.content, { paddingTop }]}
    >
      <Hero style={styles.hero}>
        <Logo size={88} />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            Tailscope
          </Text>
          <Text color="textSecondary" align="center">
            Any US aircraft, from its tail number.
          </Text>
        </Column>
      </Hero>
      {/* The keys replace the card, so that a screen reader does not stay on its button. */}
      {acceptedAt === null ? (
        <StepCard
          key="disclaimer"
          icon="book-alert-outline"
          title="For reference only"
          message={APP_DISCLAIMER}
        >
          <Button label="I understand" onPress={() => setAcceptedAt(new Date().toISOString())} />
        </StepCard>
      ) : (
        <StepCard
          key="location"
          icon="radar"
          title="See traffic around you"
          message="Radar uses your location to show nearby aircraft. Your position is never stored. Without it, you can center the scope on an airport."
        >
          <Button
            label="Allow location"
            onPress={() =>
              requestForegroundPermissionsAsync().finally(() => completeOnboarding(acceptedAt))
            }
          />
          <TextButton label="Not now" onPress={() => completeOnboarding(acceptedAt)} />
        </StepCard>
      )}
    </ScrollView>
  );
}

type StepCardProps = { icon: IconName; title: string; message: string; children: ReactNode };

function StepCard({ icon, title, message, children }: StepCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Text role="heading" variant="heading" style={styles.cardTitle}>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      <Column gap="xs">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { gap: spacing.lg },
  cardTitle: { flex: 1 },
});

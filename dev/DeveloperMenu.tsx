import { focusManager } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { formatDate, joinFacts } from '@/core/format';
import { TextButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ActionRow, ListRow } from '@/ui/ListRow';
import { RadioList } from '@/ui/RadioList';
import { Section } from '@/ui/Section';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import {
  newStoreAccount,
  type FakeBilling,
  type StoreAccount,
  type StoreMode,
} from './billing.fake';
import type { DevelopmentServices } from './services';
import { storeTestSession, testLogins } from './testLogins';

const storeCommands: Record<string, (billing: FakeBilling) => void> = {
  'End the period (convert or renew)': (billing) => billing.endPeriod(),
  'Cancel renewal': (billing) => billing.cancelSubscription(),
  'Expire now': (billing) => billing.updateStoreAccount({ subscription: null }),
  'Forget the receipt (new device)': (billing) =>
    billing.updateStoreAccount({ isReceiptOnDevice: false }),
  'Use a new store account': (billing) => billing.updateStoreAccount(newStoreAccount),
};

const modeLabels: Record<StoreMode, string> = {
  working: 'Purchases succeed',
  userCancels: 'The user cancels',
  paymentFails: 'Payment fails',
  unresponsive: 'Plans and purchases never finish',
  noPlans: 'No plans, as in production',
  unavailable: 'The store is unreachable',
};

function describeStoreAccount({
  subscription,
  hasUsedTrial,
  isReceiptOnDevice,
}: StoreAccount): string {
  if (!subscription) return joinFacts('No subscription', hasUsedTrial && 'trial used');
  const { tier, planId, willRenew, expiresAt } = subscription;
  return joinFacts(
    tier,
    planId,
    `${willRenew ? 'renews' : 'ends'} ${formatDate(expiresAt)}`,
    !isReceiptOnDevice && 'needs Restore',
  );
}

type DeveloperMenuProps = {
  services: DevelopmentServices;
  onClose: () => void;
  onSessionStored: () => void;
};

export function DeveloperMenu({
  services,
  onClose,
  onSessionStored,
}: DeveloperMenuProps): ReactNode {
  const { billing, secureStorage } = services;
  const backgroundColor = useColors().background;
  const [storeAccount, setStoreAccount] = useState(billing.getStoreAccount);
  const [loginError, setLoginError] = useState<unknown>(null);

  function runStoreCommand(command: (billing: FakeBilling) => void): void {
    command(billing);
    setStoreAccount(billing.getStoreAccount());
    // As after a visit to the store's own app, a return to the foreground rereads the subscription.
    focusManager.setFocused(false);
  }

  function closeMenu(): void {
    focusManager.setFocused(true);
    onClose();
  }

  return (
    <Modal onRequestClose={closeMenu}>
      <SafeAreaProvider style={{ backgroundColor }}>
        <SafeAreaView style={{ flex: 1 }}>
          <Row justify="space-between" padding="lg">
            <Text role="heading" variant="heading">
              Developer menu
            </Text>
            <TextButton label="Done" onPress={closeMenu} />
          </Row>
          <ScrollView>
            <Column gap="lg" padding="lg">
              <Section title="Test logins">
                <RequestErrorBanner error={loginError} />
                <CardList>
                  {testLogins.map((login) => (
                    <ListRow
                      key={login.email}
                      title={login.displayName}
                      subtitle={login.email}
                      onPress={() =>
                        storeTestSession(secureStorage, login)
                          .then(onSessionStored)
                          .then(closeMenu, setLoginError)
                      }
                    />
                  ))}
                </CardList>
              </Section>
              <Section title="Store account">
                <CardList>
                  <ListRow title={describeStoreAccount(storeAccount)} titleVariant="body" />
                  {Object.entries(storeCommands).map(([title, command]) => (
                    <ActionRow key={title} label={title} onPress={() => runStoreCommand(command)} />
                  ))}
                </CardList>
              </Section>
              <Section title="Store behavior">
                <RadioList
                  labels={modeLabels}
                  value={storeAccount.mode}
                  onChange={(mode) => runStoreCommand(() => billing.updateStoreAccount({ mode }))}
                />
              </Section>
            </Column>
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describeEntitlement } from '@/core/accounts/entitlement';
import {
  useAccountStore,
  useEntitlement,
  useRequirePaidTier,
  useSession,
} from '@/core/accounts/hooks';
import { refreshAccount } from '@/core/accounts/synchronization';
import { APP_DISCLAIMER } from '@/core/disclaimer';
import { useServices } from '@/core/services';
import { Badge } from '@/ui/Badge';
import { Card, CardList } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow, NoteRow } from '@/ui/ListRow';
import { Logo } from '@/ui/Logo';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';

const aboutLinks = [
  { screen: 'DataSources', title: 'Data Sources', icon: 'database-outline' },
  { screen: 'Terms', title: 'Terms of Use', icon: 'file-document-outline' },
  { screen: 'Privacy', title: 'Privacy', icon: 'shield-lock-outline' },
] as const;

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { user } = useSession();
  const { billing } = useServices();
  return (
    <ScrollScreen
      refreshControl={<PullToRefresh onRefresh={() => refreshAccount(store, billing)} />}
    >
      <AccountCard key={user?.id} />
      {user && (
        <CardList>
          <ListRow
            leading={<IconTile icon="tag-multiple-outline" />}
            title="My Listings"
            onPress={() => navigation.navigate('MyListings')}
          />
        </CardList>
      )}
      <Section title="Subscription">
        <SubscriptionCard />
      </Section>
      <Section title="About">
        <CardList>
          {aboutLinks.map(({ screen, title, icon }) => (
            <ListRow
              key={screen}
              leading={<Icon name={icon} color="accent" />}
              title={title}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </CardList>
      </Section>
      <Section title="For reference only">
        <Card>
          <Text variant="caption" color="textSecondary">
            {APP_DISCLAIMER}
          </Text>
        </Card>
      </Section>
      <AccountActions />
    </ScrollScreen>
  );
}

function SubscriptionCard(): ReactNode {
  const entitlement = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const description = describeEntitlement(entitlement);
  if (!entitlement.isPaid) {
    return (
      <CardList>
        <ListRow
          {...description}
          leading={<IconTile icon="lock-outline" />}
          onPress={() => requirePaidTier()}
        />
      </CardList>
    );
  }
  return (
    <CardList>
      <ListRow
        {...description}
        leading={<Logo size={40} />}
        trailing={<Badge tone="success" label="Active" />}
      />
      {entitlement.source === 'store' && (
        <NoteRow text="Change or cancel it in your app store account." />
      )}
    </CardList>
  );
}

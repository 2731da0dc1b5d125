import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListingStateBadge } from '@/components/ListingStateBadge';
import { formatAircraftName } from '@/core/aircraft/format';
import type { ComparableListing } from '@/core/api/generated';
import { formatNumber } from '@/core/format';
import { describeTimes, formatPrice } from '@/core/listings/format';
import { Badge } from '@/ui/Badge';
import { CardList } from '@/ui/Card';
import { NoteRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type ComparableSectionProps = { title: string; listings: ComparableListing[]; totalCount: number };

/** Not virtualized, because the server sends at most 50 listings. */
export function ComparableSection({
  title,
  listings,
  totalCount,
}: ComparableSectionProps): ReactNode {
  if (totalCount === 0) return null;
  return (
    <Section title={title} count={totalCount}>
      <CardList>
        {listings.map((listing) => (
          <ComparableRow key={listing.id} listing={listing} />
        ))}
        {totalCount > listings.length && (
          <NoteRow text={`${formatNumber(totalCount - listings.length)} more not shown`} />
        )}
      </CardList>
    </Section>
  );
}

function ComparableRow({ listing }: { listing: ComparableListing }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.row}
    >
      <Row wrap justify="space-between" style={styles.line}>
        <Text variant="bodyStrong">{formatAircraftName(listing, listing.year)}</Text>
        <Text variant="bodyStrong">{formatPrice(listing.priceUsd)}</Text>
      </Row>
      <Row wrap justify="space-between" style={styles.line}>
        <Text variant="caption" color="textSecondary">
          {describeTimes(listing)}
        </Text>
        <Row gap="xs">
          {listing.state === 'sold' && <ListingStateBadge state="sold" />}
          {listing.isSample && <Badge label="Sample" />}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { columnGap: spacing.sm, rowGap: spacing.xs },
});

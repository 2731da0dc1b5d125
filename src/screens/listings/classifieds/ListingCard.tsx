import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import type { ListingSummary } from '@/core/api/generated';
import { joinFacts } from '@/core/format';
import { describeTimes, formatPrice } from '@/core/listings/format';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { MedianBadge } from '../../market/MedianBadge';
import { PhotoLabel } from '../PhotoLabel';
import { useSaveToggle } from '../useSaveToggle';

export function ListingCard({ listing }: { listing: ListingSummary }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isSaved, icon, toggleSaved } = useSaveToggle(listing);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
        <View style={styles.photo}>
          <ListingPhoto url={listing.thumbnailUrl} />
          {listing.photoCount > 1 && <PhotoLabel text={`${listing.photoCount} photos`} />}
          {listing.isSample && <PhotoLabel text="Sample" side="right" />}
        </View>
        <View style={styles.text}>
          <Row wrap gap="sm" justify="space-between">
            <Text variant="heading">{formatPrice(listing.priceUsd)}</Text>
            <MedianBadge listing={listing} />
          </Row>
          <Text variant="bodyStrong">{listing.title}</Text>
          <Text variant="caption" color="textSecondary">
            {joinFacts(describeTimes(listing), listing.location)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.saveButton}>
        <IconButton
          variant="overlay"
          icon={icon}
          label={`${isSaved ? 'Unsave' : 'Save'} ${listing.title}`}
          onPress={toggleSaved}
        />
      </View>
    </Card>
  );
}

export function ListingCardsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.photo} />
          <Column gap="sm" padding="lg">
            <SkeletonBlock width="30%" height={18} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  photo: { aspectRatio: 2, backgroundColor: colors.fill },
  text: { gap: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));

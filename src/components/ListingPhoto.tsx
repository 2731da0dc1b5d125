import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';

import { useSession } from '@/core/accounts/hooks';
import type { ListingSummary } from '@/core/api/generated';
import { isPublic } from '@/core/listings/states';
import { useServices } from '@/core/services';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Stack';
import { createStyles, radius } from '@/ui/theme';

type ListingPhotoProps = Pick<ImageProps, 'contentFit'> & {
  /** Relative to the server's address. */
  url: string | null;
  /** True for a listing that only its seller can see. */
  needsSession?: boolean;
};

/** Fills its parent. An icon shows until the photo has loaded, and where there is none. */
export function ListingPhoto({ url, needsSession, contentFit }: ListingPhotoProps): ReactNode {
  const styles = useStyles();
  const { serverUrl } = useServices();
  const session = useSession();
  const token = needsSession ? session.token : null;
  const source = useMemo(() => {
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    return url ? { uri: serverUrl.replace(/\/$/, '') + url, headers } : null;
  }, [serverUrl, url, token]);
  return (
    <Column aria-hidden fill align="center" justify="center">
      <Icon name="airplane" size={28} color="muted" />
      <Image source={source} recyclingKey={url} contentFit={contentFit} style={styles.image} />
    </Column>
  );
}

type ListingThumbnailProps = {
  /** Null for a listing that is no longer available. */
  listing: Pick<ListingSummary, 'thumbnailUrl' | 'state'> | null;
  isCompact?: boolean;
};

/** A listing's first photo, at the size for a row. */
export function ListingThumbnail({ listing, isCompact }: ListingThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.thumbnail, isCompact && styles.compactThumbnail]}>
      <ListingPhoto
        url={listing?.thumbnailUrl ?? null}
        needsSession={listing !== null && !isPublic(listing.state)}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  image: { position: 'absolute', inset: 0 },
  thumbnail: {
    width: 88,
    height: 62,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  compactThumbnail: { width: 64, height: 48 },
}));

import { useState, type ReactNode } from 'react';

import { AbuseReportSheet } from '@/components/AbuseReportSheet';
import { useRequireSignIn } from '@/core/accounts/hooks';
import {
  reportListing,
  type ListingAbuseReportCreate,
  type ListingDetail,
} from '@/core/api/generated';
import { formatDate } from '@/core/format';
import { listingAbuseReasonLabels } from '@/core/listings/format';
import { useListingMutation } from '@/core/listings/queries';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

export function SellerSection({ listing }: { listing: ListingDetail }): ReactNode {
  const requireSignIn = useRequireSignIn();
  const [isReporting, setIsReporting] = useState(false);
  const { mutateAsync: sendReport } = useListingMutation((report: ListingAbuseReportCreate) =>
    reportListing(listing.id, report),
  );
  return (
    <Section title="Seller">
      <CardList>
        <ListRow
          leading={<IconTile icon="account-outline" tone="neutral" />}
          title={listing.seller.displayName}
          subtitle={`On Tailscope since ${formatDate(listing.seller.createdAt)}`}
        />
        {listing.isReportedByViewer ? (
          <ListRow
            leading={<IconTile icon="flag" tone="neutral" />}
            title="You reported this listing"
            titleColor="textSecondary"
          />
        ) : (
          <ListRow
            leading={<IconTile icon="flag-outline" tone="danger" />}
            title="Report this listing"
            onPress={() => requireSignIn(() => setIsReporting(true))}
          />
        )}
      </CardList>
      {isReporting && (
        <AbuseReportSheet
          title="Report listing"
          reasonLabels={listingAbuseReasonLabels}
          sendReport={sendReport}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Section>
  );
}

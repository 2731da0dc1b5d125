import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import type { AircraftDetail } from '@/core/api/generated';
import { formatNumber } from '@/core/format';
import { getAircraftIdentity } from '@/core/research/equipment';
import { useAircraftResearch } from '@/db/equipment';
import { Row } from '@/ui/Stack';

import { ActionTile } from './ActionTile';
import { ForSaleTile } from './ForSaleTile';
import { MarketValueTile } from './MarketValueTile';

function DirectivesTile({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  const navigation = useNavigation();
  const airframe = useAircraftResearch(getAircraftIdentity(aircraft)).query.data?.airframe;
  return (
    <ActionTile
      icon="file-document-outline"
      title="Directives"
      // A count of zero would read as "no directives apply".
      subtitle={
        airframe?.state === 'matched'
          ? `${formatNumber(airframe.directiveCount)} airframe`
          : 'Research'
      }
      onPress={() => navigation.navigate('AircraftDirectives', { aircraftId: aircraft.id })}
    />
  );
}

function TypeDataTile({ aircraftId, tcdsId }: { aircraftId: string; tcdsId: string }): ReactNode {
  const navigation = useNavigation();
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  return (
    <ActionTile
      icon="certificate-outline"
      title="Type Data"
      subtitle={tcdsId}
      isLocked={!isPaid}
      onPress={() => requirePaidTier(() => navigation.navigate('TypeData', { aircraftId }))}
    />
  );
}

export function AircraftActions({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  return (
    <Row wrap gap="sm" align="stretch">
      <DirectivesTile aircraft={aircraft} />
      {aircraft.tcdsId !== null && (
        <TypeDataTile aircraftId={aircraft.id} tcdsId={aircraft.tcdsId} />
      )}
      <MarketValueTile aircraft={aircraft} />
      <ForSaleTile aircraft={aircraft} />
    </Row>
  );
}

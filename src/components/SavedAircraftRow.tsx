import type { ReactNode } from 'react';

import type { SavedAircraft } from '@/core/saved/savedAircraft';
import { ListRow } from '@/ui/ListRow';

import { AircraftIcon } from './AircraftIcon';

type SavedAircraftRowProps = {
  aircraft: SavedAircraft;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function SavedAircraftRow({ aircraft, ...rowProps }: SavedAircraftRowProps): ReactNode {
  const { tailNumber, name, marketingName, configuration } = aircraft;
  return (
    <ListRow
      leading={<AircraftIcon configuration={configuration} />}
      title={tailNumber ?? name}
      titleVariant={tailNumber ? 'identifier' : 'bodyStrong'}
      subtitle={tailNumber ? name : marketingName}
      {...rowProps}
    />
  );
}

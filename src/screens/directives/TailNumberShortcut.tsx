import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { parseTailNumber } from '@/core/aircraft/tailNumber';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

/** A tail number finds nothing as a keyword, so this offers the aircraft's own list. */
export function TailNumberShortcut({ text }: { text: string }): ReactNode {
  const navigation = useNavigation();
  // Without its N, the text is more likely a model or the start of a directive number.
  const tailNumber = /^n/i.test(text) ? parseTailNumber(text) : null;
  if (!tailNumber) return null;
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="airplane-search" />}
        title={`Directives for ${tailNumber}`}
        subtitle="Look up this tail number"
        onPress={() => navigation.navigate('AircraftDirectives', { aircraftId: tailNumber })}
      />
    </CardList>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SavedAircraftRow } from '@/components/SavedAircraftRow';
import { useSavedAircraftList } from '@/db/savedAircraft';
import { CardList } from '@/ui/Card';
import { ActionRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

const PREVIEW_ROW_COUNT = 3;

/** Shortcuts to the complete directive list of each saved aircraft. */
export function SavedAircraftSection(): ReactNode {
  const navigation = useNavigation();
  const { records } = useSavedAircraftList();
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;
  const visibleRecords = isExpanded ? records : records.slice(0, PREVIEW_ROW_COUNT);
  return (
    <Section title="Saved aircraft">
      <CardList>
        {visibleRecords.map((aircraft) => (
          <SavedAircraftRow
            key={aircraft.id}
            aircraft={aircraft}
            onPress={() => navigation.navigate('AircraftDirectives', { aircraftId: aircraft.id })}
          />
        ))}
        {visibleRecords.length < records.length && (
          <ActionRow
            label={`Show all ${records.length} aircraft`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

/** Renders nothing for a listing whose model is not in the registry. */
export function ResearchSection({ aircraftId }: { aircraftId: string | null }): ReactNode {
  const navigation = useNavigation();
  if (aircraftId === null) return null;
  return (
    <Section title="Before you buy">
      <CardList>
        <ListRow
          leading={<IconTile icon="airplane" />}
          title="Specifications"
          subtitle="Engine, performance and weights"
          onPress={() => navigation.navigate('AircraftDetail', { aircraftId })}
        />
        <ListRow
          leading={<IconTile icon="file-document-outline" />}
          title="Airworthiness directives"
          subtitle="What to check in the logbooks"
          onPress={() => navigation.navigate('AircraftDirectives', { aircraftId })}
        />
      </CardList>
    </Section>
  );
}

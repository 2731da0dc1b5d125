import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

export function ResearchSection({ aircraftId }: { aircraftId: string | null }): ReactNode {
  const navigation = useNavigation();
  if (aircraftId === null) {
    return (
      <Section title="Before you buy">
        <Banner
          tone="neutral"
          icon="information-outline"
          title="We can’t tell the exact model"
          message="Ask the seller for the tail number, and search for it to see specifications and airworthiness directives."
        />
      </Section>
    );
  }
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

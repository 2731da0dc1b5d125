import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DatasetNotice } from '@/components/DatasetNotice';
import { FactSection } from '@/components/FactSection';
import { statusDescriptions } from '@/core/aircraft/format';
import type { AircraftDetail, RegistrationDetail } from '@/core/api/generated';
import {
  describeSourceFigures,
  listDimensionFacts,
  listEngineFacts,
  listModelFacts,
  listRegistrationFacts,
  listWeightFacts,
} from '@/core/catalog/aircraftFacts';
import { calculatePayload } from '@/core/catalog/payload';
import { usePerformanceQuery } from '@/core/catalog/queries';
import { describeDataset } from '@/core/datasets';
import { joinFacts } from '@/core/format';
import { listTableKinds, tableKindLabels } from '@/core/performance/table';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow, NoteRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

import { AircraftActions } from './AircraftActions';
import { PayloadSummary } from './PayloadSummary';

function RegistrationNotice({ registration }: { registration: RegistrationDetail }): ReactNode {
  const { label, tone, explanation } = statusDescriptions[registration.status];
  if (!explanation) return null;
  return (
    <Banner
      tone={tone === 'danger' ? 'danger' : 'warning'}
      icon="alert-outline"
      title={label}
      message={explanation}
    />
  );
}

function PerformanceSection({ aircraftId }: { aircraftId: string }): ReactNode {
  const navigation = useNavigation();
  // Loading the tables here also caches them, so the calculator works offline.
  const tables = usePerformanceQuery(aircraftId).data?.tables ?? [];
  return (
    <Section title="Performance data">
      <CardList>
        <ListRow
          leading={<IconTile icon="calculator-variant-outline" />}
          title="Handbook tables and calculator"
          subtitle={joinFacts(...listTableKinds(tables).map((kind) => tableKindLabels[kind]))}
          onPress={() => navigation.navigate('Performance', { aircraftId })}
        />
      </CardList>
    </Section>
  );
}

export function AircraftSections({ aircraft }: { aircraft: AircraftDetail }): ReactNode {
  const { registration, sources, dataset } = aircraft;
  const payload = calculatePayload(aircraft);
  return (
    <>
      {registration && <RegistrationNotice registration={registration} />}
      <DatasetNotice dataset={dataset} />
      <AircraftActions aircraft={aircraft} />
      <FactSection title="Engine" facts={listEngineFacts(aircraft)} />
      <FactSection
        title="Weights and fuel"
        facts={listWeightFacts(aircraft)}
        header={payload && <PayloadSummary payload={payload} />}
      />
      {aircraft.hasPerformanceTables && <PerformanceSection aircraftId={aircraft.id} />}
      <FactSection title="Dimensions" facts={listDimensionFacts(aircraft)} />
      {registration && (
        <FactSection title="Registration" facts={listRegistrationFacts(registration)} />
      )}
      <FactSection title="Model" facts={listModelFacts(aircraft)} />
      <Section title="Sources">
        <CardList>
          {sources.map((source) => (
            <ListRow
              key={source.title}
              title={source.title}
              titleVariant="body"
              subtitle={describeSourceFigures(source)}
            />
          ))}
          <ListRow
            title="FAA aircraft registry"
            titleVariant="body"
            subtitle={describeDataset(dataset)}
          />
          {sources.length === 0 && (
            <NoteRow text="Weights, speeds and dimensions aren’t in our catalog for this model." />
          )}
        </CardList>
      </Section>
    </>
  );
}

import type { ReactNode } from 'react';

import { FactCard, FactSection } from '@/components/FactSection';
import { useOpenOfficialDocument } from '@/components/useOpenOfficialDocument';
import { formatAircraftName } from '@/core/aircraft/format';
import type { TypeData } from '@/core/api/generated';
import { omitAbsentFacts } from '@/core/catalog/facts';
import {
  listEngineRatings,
  listFuelFacts,
  listWeightLimitFacts,
} from '@/core/catalog/typeDataFacts';
import { formatDate, joinFacts } from '@/core/format';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function ParagraphSection({
  title,
  paragraphs,
}: {
  title: string;
  paragraphs: string[];
}): ReactNode {
  if (paragraphs.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {paragraphs.map((paragraph) => (
          <ListRow key={paragraph} title={paragraph} titleVariant="body" />
        ))}
      </CardList>
    </Section>
  );
}

export function TypeDataSections({ typeData }: { typeData: TypeData }): ReactNode {
  const openOfficialDocument = useOpenOfficialDocument();
  const { tcdsId, revision, revisionDate, laterRevision } = typeData;
  return (
    <>
      <Column>
        <Text role="heading" variant="identifierHeading">
          {tcdsId}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinFacts(
            formatAircraftName(typeData),
            `FAA revision ${revision} of ${formatDate(revisionDate)}`,
          )}
        </Text>
      </Column>
      {laterRevision && (
        <Banner
          tone="warning"
          icon="history"
          title="The FAA has revised this sheet"
          message={`Revision ${laterRevision.revision} is dated ${formatDate(laterRevision.revisionDate)}.`}
          action={{ label: 'Open', onPress: () => openOfficialDocument(laterRevision.url) }}
        />
      )}
      <FactSection
        title="Type certificate"
        facts={omitAbsentFacts([
          { label: 'Holder', value: typeData.holder },
          { label: 'Eligible serials', value: typeData.eligibleSerials },
        ])}
      />
      <Section title="Engine limits">
        {listEngineRatings(typeData).map(({ engine, facts }) => (
          <FactCard
            key={engine}
            facts={facts}
            header={
              <ListRow
                title={engine}
                leading={<Icon name="engine-outline" color="textSecondary" />}
              />
            }
          />
        ))}
      </Section>
      <FactSection title="Maximum weights" facts={listWeightLimitFacts(typeData)} />
      <FactSection title="Fuel" facts={listFuelFacts(typeData)} />
      <ParagraphSection title="Certification basis" paragraphs={[typeData.certificationBasis]} />
      <ParagraphSection title="Notes" paragraphs={typeData.notes} />
      <Button
        variant="secondary"
        icon="open-in-new"
        label="Find the current revision"
        onPress={() => openOfficialDocument(typeData.currentRevisionUrl)}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        A summary of the FAA’s type certificate data sheet. Modifications can change these limits:
        check the aircraft’s own records.
      </Text>
    </>
  );
}

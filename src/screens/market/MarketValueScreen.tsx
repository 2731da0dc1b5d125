import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { QueryBanner, QueryPlaceholder } from '@/components/QueryState';
import { formatAircraftName } from '@/core/aircraft/format';
import { useMarketValueQuery } from '@/core/market/queries';
import {
  convertToSubjectParams,
  marketSubjectSchema,
  type MarketSubject,
  type MarketSubjectParams,
} from '@/core/market/subject';
import { TextButton } from '@/ui/Button';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { MarketValueContent, MarketValueSkeleton } from './MarketValueContent';
import { SubjectForm } from './SubjectForm';

type MarketValueParams = Partial<MarketSubjectParams> & { listingId?: string };

export function MarketValueScreen({
  route,
}: StaticScreenProps<MarketValueParams | undefined>): ReactNode {
  const navigation = useNavigation();
  const { make = '', model = '', year = '', listingId } = route.params ?? {};
  const { data: subject } = marketSubjectSchema.safeParse({ make, model, year });

  function changeSubject(newSubject: MarketSubject): void {
    navigation.setParams({ ...convertToSubjectParams(newSubject), listingId: undefined });
  }

  if (!subject) {
    return (
      <ScrollScreen>
        <SubjectForm defaultValues={{ make, model, year }} onSubmit={changeSubject} />
      </ScrollScreen>
    );
  }
  return <SubjectValue subject={subject} listingId={listingId} onChange={changeSubject} />;
}

type SubjectValueProps = {
  subject: MarketSubject;
  listingId?: string;
  onChange: (subject: MarketSubject) => void;
};

function SubjectValue({ subject, listingId, onChange }: SubjectValueProps): ReactNode {
  const query = useMarketValueQuery(subject, listingId);
  const [isEditing, setIsEditing] = useState(false);
  const { make, model } = query.data ?? subject;
  const resolvedSubject = { make, model, year: subject.year };
  return (
    <>
      <ScrollScreen refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        {query.data && <QueryBanner query={query} />}
        <Column>
          <Row gap="md">
            <Column fill>
              <Text role="heading" variant="headline">
                {formatAircraftName(resolvedSubject, subject.year)}
              </Text>
            </Column>
            <TextButton label="Change" onPress={() => setIsEditing(true)} />
          </Row>
          {query.data ? (
            <MarketValueContent value={query.data} excludesListing={Boolean(listingId)} />
          ) : (
            <QueryPlaceholder query={query} skeleton={<MarketValueSkeleton />} />
          )}
        </Column>
      </ScrollScreen>
      {isEditing && (
        <Sheet title="Change aircraft" onClose={() => setIsEditing(false)}>
          <SubjectForm
            defaultValues={convertToSubjectParams(resolvedSubject)}
            onSubmit={(newSubject) => {
              setIsEditing(false);
              onChange(newSubject);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

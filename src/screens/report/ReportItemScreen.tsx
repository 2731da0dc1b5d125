import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DirectiveBadges } from '@/components/DirectiveBadges';
import { DirectiveFooter } from '@/components/DirectiveFooter';
import { FactSection } from '@/components/FactSection';
import { useOpenDirective } from '@/components/useOpenDirective';
import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { listComplianceFacts } from '@/core/reports/compliance';
import { getItemKey, updateCompliance } from '@/core/reports/editing';
import type { DirectiveReport, ReportItem } from '@/core/reports/schema';
import { describeRevision } from '@/core/reports/sections';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { BottomBar, ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ComplianceFields, useComplianceForm } from './ComplianceFields';
import { ReportForm } from './ReportForm';
import { MissingRecord, ReportLoader } from './ReportLoader';

/** The directive's snapshot, around its compliance record. */
function ItemLayout({ item, children }: { item: ReportItem; children: ReactNode }): ReactNode {
  const openDirective = useOpenDirective();
  const { directive, serialMatch, applicability } = item;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="identifierHeading">
          {directive.number}
        </Text>
        <Text variant="headline">{directive.subject}</Text>
        <Text variant="caption" color="textSecondary">
          {describeRevision(directive)}
        </Text>
        <DirectiveBadges directive={directive} serialMatch={serialMatch ?? undefined} />
      </Column>
      {children}
      <Section title="Applicability">
        <CardList>
          {applicability !== null && <ListRow title={applicability} titleVariant="body" />}
          <ListRow
            title="Open the directive"
            titleColor="accent"
            onPress={() => openDirective(directive)}
          />
        </CardList>
      </Section>
    </>
  );
}

function ReadOnlyItem({ item }: { item: ReportItem }): ReactNode {
  const requirePaidTier = useRequirePaidTier();
  return (
    <>
      <ScrollScreen>
        <ItemLayout item={item}>
          <FactSection title="Compliance record" facts={listComplianceFacts(item.compliance)} />
        </ItemLayout>
      </ScrollScreen>
      <BottomBar>
        <Button icon="lock" label="Edit with Pro" onPress={requirePaidTier} />
        <DirectiveFooter />
      </BottomBar>
    </>
  );
}

type ItemFormProps = { report: DirectiveReport; item: ReportItem; itemKey: string };

function ItemForm({ report, item, itemKey }: ItemFormProps): ReactNode {
  const form = useComplianceForm(item.compliance);
  return (
    <ReportForm
      reportId={report.id}
      form={form}
      applyValues={(stored, record) => updateCompliance(stored, new Set([itemKey]), record)}
    >
      <ItemLayout item={item}>
        <ComplianceFields form={form} totalTimeHr={report.totalTimeHr} />
      </ItemLayout>
    </ReportForm>
  );
}

type ReportItemScreenProps = StaticScreenProps<{
  reportId: string;
  sectionId: string;
  directiveId: string;
}>;

export function ReportItemScreen({ route }: ReportItemScreenProps): ReactNode {
  const { reportId, sectionId, directiveId } = route.params;
  const { isPaid } = useEntitlement();
  return (
    <ReportLoader reportId={reportId}>
      {(report) => {
        const item = report.sections
          .find(({ id }) => id === sectionId)
          ?.items.find(({ directive }) => directive.id === directiveId);
        if (!item) return <MissingRecord />;
        if (!isPaid) return <ReadOnlyItem item={item} />;
        return (
          <ItemForm report={report} item={item} itemKey={getItemKey(sectionId, directiveId)} />
        );
      }}
    </ReportLoader>
  );
}

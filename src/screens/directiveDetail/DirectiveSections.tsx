import type { ReactNode } from 'react';

import { DatasetNotice } from '@/components/DatasetNotice';
import { DirectiveBadges } from '@/components/DirectiveBadges';
import { useOpenDirective } from '@/components/useOpenDirective';
import type { DirectiveDetail } from '@/core/api/generated';
import { describeDataset } from '@/core/datasets';
import { kindLabels } from '@/core/directives/labels';
import { getStatusNotice } from '@/core/directives/statusNotice';
import { formatDate, joinFacts } from '@/core/format';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { ValueRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { SupersedureTimeline } from './SupersedureTimeline';
import { TextCard } from './TextCard';

type DirectiveProps = { directive: DirectiveDetail };

function DirectiveHeader({ directive }: DirectiveProps): ReactNode {
  const { number, subject, productName, effectiveDate } = directive;
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Text role="heading" selectable variant="identifierTitle">
          {number}
        </Text>
        <Text variant="heading">{subject}</Text>
        <Text variant="caption" color="textSecondary">
          {joinFacts(productName, effectiveDate && `Effective ${formatDate(effectiveDate)}`)}
        </Text>
      </Column>
      <DirectiveBadges directive={directive}>
        <Badge label={kindLabels[directive.kind]} />
      </DirectiveBadges>
    </Column>
  );
}

function StatusBanner({ directive }: DirectiveProps): ReactNode {
  const openDirective = useOpenDirective();
  const notice = getStatusNotice(directive);
  if (!notice) return null;
  const { title, message, successor } = notice;
  return (
    <Banner
      tone={directive.status === 'rescinded' ? 'neutral' : 'warning'}
      icon="history"
      title={title}
      message={message}
      action={successor && { label: 'Open', onPress: () => openDirective(successor) }}
    />
  );
}

function ApplicabilitySection({ directive: { applicability } }: DirectiveProps): ReactNode {
  const isIncomplete = applicability === null || applicability.includes('…');
  return (
    <Section title="Applicability">
      {applicability !== null && <TextCard text={applicability} />}
      {isIncomplete && (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={applicability ? 'This text is cut short' : 'This text isn’t available here'}
          message="Read the official document for the affected models and serial numbers."
        />
      )}
    </Section>
  );
}

function ReferenceSection({ directive }: DirectiveProps): ReactNode {
  const { amendment, docket, issueDate } = directive;
  if (!amendment && !docket && !issueDate) return null;
  return (
    <Section title="Reference">
      <CardList>
        {amendment !== null && <ValueRow label="Amendment" value={amendment} />}
        {docket !== null && <ValueRow label="Docket" value={docket} />}
        {issueDate !== null && <ValueRow label="Issued" value={formatDate(issueDate)} />}
      </CardList>
    </Section>
  );
}

export function DirectiveSections({ directive }: DirectiveProps): ReactNode {
  const { id, summary, supersedureChain, models, fullText, dataset } = directive;
  return (
    <>
      <DirectiveHeader directive={directive} />
      <StatusBanner directive={directive} />
      <DatasetNotice dataset={dataset} />
      {summary !== null && (
        <Section title="Summary">
          <TextCard text={summary} />
        </Section>
      )}
      <ApplicabilitySection directive={directive} />
      {supersedureChain.length > 0 && (
        <Section title="History">
          <SupersedureTimeline entries={supersedureChain} selectedId={id} />
        </Section>
      )}
      {models.length > 0 && (
        <Section title="Listed for" count={models.length}>
          <TextCard text={models.join(', ')} previewLength={200} />
        </Section>
      )}
      <ReferenceSection directive={directive} />
      {fullText !== null && (
        <Section title="Regulatory text">
          <TextCard text={fullText} previewLength={300} />
        </Section>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {describeDataset(dataset)}. Text can be an excerpt, without its tables and figures.
      </Text>
    </>
  );
}

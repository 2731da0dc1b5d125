import type { ReactNode } from 'react';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import type { DirectivePage } from '@/core/api/generated';
import { hasSearchText, listOmittedResults } from '@/core/directives/search';
import { Badge } from '@/ui/Badge';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Section, SectionHeader } from '@/ui/Section';

import type { DirectiveSearchState } from './useDirectiveSearch';

type ResultsHeaderProps = DirectiveSearchState & { page: DirectivePage };

/** The list's title, after the matches that the tier or the filters leave out of it. */
export function ResultsHeader({ page, search, changeValues }: ResultsHeaderProps): ReactNode {
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  if (page.dataset.state === 'not_loaded') return null;
  if (!hasSearchText(search)) return <SectionHeader title={`Newest ${search.kind} directives`} />;

  const omittedResults = listOmittedResults(page);
  if (page.totalCount === 0 && omittedResults.length === 0) {
    return (
      <EmptyState
        tone="neutral"
        icon="text-box-search-outline"
        title="Nothing matches this search"
        message="Directives may still apply. Try a suggested make and model, or fewer words."
        action={{
          label: 'Clear search',
          onPress: () => changeValues({ make: '', model: '', q: '' }),
        }}
      />
    );
  }
  return (
    <>
      {omittedResults.length > 0 && (
        <Section title={page.totalCount > 0 ? 'Also found' : 'Found outside this list'}>
          <CardList>
            {omittedResults.map(({ label, changes }) => (
              <ListRow
                key={label}
                title={label}
                trailing={!isPaid && <Badge label="Pro" tone="accent" icon="lock" />}
                onPress={() => requirePaidTier(() => changeValues(changes))}
              />
            ))}
          </CardList>
        </Section>
      )}
      {page.totalCount > 0 && <SectionHeader title="Results" count={page.totalCount} />}
    </>
  );
}

import type { ModelSummary, RegistrationSummary, SearchResults } from '../api/generated';
import { formatNumber } from '../format';
import { isValidTailNumber, normalizeTailNumber } from './tailNumber';

export const MIN_QUERY_LENGTH = 2;
/** The server's limits. */
export const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_LIMIT = 500;
/** Rows in a collapsed group. Two groups get fewer, so that both start on the first screen. */
const SINGLE_GROUP_ROW_COUNT = 10;
const SHARED_GROUP_ROW_COUNT = 4;

export type ResultGroup = 'models' | 'registrations';

type ResultRow =
  | { type: 'model'; key: string; model: ModelSummary }
  | { type: 'registration'; key: string; registration: RegistrationSummary }
  | { type: 'showAll'; key: string; group: ResultGroup; label: string }
  | { type: 'truncation'; key: string; label: string };

export type ResultItem =
  | { type: 'header'; key: string; title: string }
  | (ResultRow & { isFirst: boolean; isLast: boolean });

const groupTitles = { models: 'Models', registrations: 'Registrations' };

export function getResultLimit(expandedGroups: ResultGroup[]): number {
  return expandedGroups.length > 0 ? MAX_RESULT_LIMIT : SINGLE_GROUP_ROW_COUNT;
}

function listRows(results: SearchResults, group: ResultGroup): ResultRow[] {
  return group === 'models'
    ? results.models.map((model) => ({ type: 'model', key: model.id, model }))
    : results.registrations.map((registration) => ({
        type: 'registration',
        key: registration.tailNumber,
        registration,
      }));
}

function buildOverflowRow(group: ResultGroup, rowCount: number, totalCount: number): ResultRow {
  const key = `${group}-overflow`;
  const total = `${formatNumber(totalCount)} ${group}`;
  if (rowCount >= MAX_RESULT_LIMIT) {
    return {
      type: 'truncation',
      key,
      label: `${rowCount} of ${total}. Type more to see the rest.`,
    };
  }
  const label =
    totalCount > MAX_RESULT_LIMIT ? `Show ${MAX_RESULT_LIMIT} of ${total}` : `Show all ${total}`;
  return { type: 'showAll', key, group, label };
}

/** Flattens the groups that have results into the items of one list. */
export function buildResultItems(
  results: SearchResults,
  queryText: string,
  expandedGroups: ResultGroup[],
): ResultItem[] {
  // "N152" is a tail number. "152" can be one too, but more probably is a model.
  const groupOrder: ResultGroup[] = isValidTailNumber(normalizeTailNumber(queryText))
    ? ['registrations', 'models']
    : ['models', 'registrations'];
  const groups = groupOrder.filter((group) => results[group].length > 0);
  const collapsedRowCount = groups.length > 1 ? SHARED_GROUP_ROW_COUNT : SINGLE_GROUP_ROW_COUNT;

  return groups.flatMap((group): ResultItem[] => {
    const totalCount = group === 'models' ? results.modelCount : results.registrationCount;
    const maxRowCount = expandedGroups.includes(group) ? MAX_RESULT_LIMIT : collapsedRowCount;
    const rows = listRows(results, group).slice(0, maxRowCount);
    if (rows.length < totalCount) rows.push(buildOverflowRow(group, rows.length, totalCount));
    return [
      { type: 'header', key: group, title: groupTitles[group] },
      ...rows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

import dayjs from 'dayjs';

import type { DirectiveReport } from './schema';
import type { DatasetStatus } from '../api/generated';

/** Equals the server's MAX_CURRENT_AGE. */
const MAX_CURRENT_AGE_DAYS = 7;

/** The stored state is that of the last check, which can be long ago. */
export function getReportDataset({ dataset }: DirectiveReport, today: string): DatasetStatus {
  const isOutdated =
    dataset.state === 'current' &&
    dayjs(today).diff(dataset.sourceDate, 'day') > MAX_CURRENT_AGE_DAYS;
  return isOutdated ? { ...dataset, state: 'outdated' } : dataset;
}

/** Missing data, sample data and data older than the report's cannot show what has changed. */
export function canCheckReport({ dataset }: DirectiveReport, current: DatasetStatus): boolean {
  if (current.sourceDate === null) return false;
  if (dataset.state === 'sample') return true;
  return current.state !== 'sample' && current.sourceDate >= (dataset.sourceDate ?? '');
}

import type { DatasetStatus } from './api/generated';
import { formatDate } from './format';

type DatasetWarning = { title: string; message: string };
type WarningsByState = Record<Exclude<DatasetStatus['state'], 'current'>, DatasetWarning>;

const warningsByDataset: Record<DatasetStatus['name'], WarningsByState> = {
  registry: {
    not_loaded: {
      title: 'FAA registry not loaded',
      message: 'Aircraft can’t be looked up yet. Try again later.',
    },
    sample: { title: 'Sample registry', message: 'These registrations are fictional.' },
    outdated: { title: 'Registry data is out of date', message: 'Recent changes may be missing.' },
  },
  directives: {
    not_loaded: {
      title: 'Directives not loaded',
      message: 'Nothing has been checked. Use the FAA’s Dynamic Regulatory System.',
    },
    sample: {
      title: 'Sample directives',
      message: 'This list is incomplete. Don’t use it for an inspection.',
    },
    outdated: {
      title: 'Directive data is out of date',
      message: 'Newer directives may be missing.',
    },
  },
};

export function getDatasetWarning({ name, state }: DatasetStatus): DatasetWarning | null {
  return state === 'current' ? null : warningsByDataset[name][state];
}

/** Names the source and its date, such as "FAA data of Aug 30, 2026". */
export function describeDataset({ state, sourceDate }: DatasetStatus): string {
  if (state === 'sample') return 'Sample data';
  return sourceDate === null ? 'FAA data not loaded' : `FAA data of ${formatDate(sourceDate)}`;
}

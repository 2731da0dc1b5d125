import type { DirectiveDetail, DirectiveSummary } from '../api/generated';
import { formatDate } from '../format';

export type StatusNotice = {
  title: string;
  message: string;
  /** The directive to read instead, or as well. */
  successor?: DirectiveSummary;
};

function listLaterDirectives({ id, supersedureChain }: DirectiveDetail): DirectiveSummary[] {
  const directives = supersedureChain.flatMap((entry) => entry.directive ?? []);
  return directives.slice(directives.findIndex((directive) => directive.id === id) + 1);
}

/** Explains what the status means for the reader. Null for a current directive with no successor. */
export function getStatusNotice(directive: DirectiveDetail): StatusNotice | null {
  const { status, supersededBy } = directive;
  if (directive.isRescissionNotice) {
    return { title: 'Not a requirement', message: 'This notice rescinds an earlier directive.' };
  }
  if (status === 'rescinded') {
    return { title: 'No longer in effect', message: 'The FAA rescinded this directive.' };
  }

  const laterDirectives = listLaterDirectives(directive);
  if (status === 'superseded') {
    const successors = laterDirectives.filter((later) => later.status === 'current');
    const numbers = successors.map(({ number }) => number).join(', ');
    return {
      title: 'No longer current',
      message: numbers ? `Use ${numbers} instead.` : 'Check the FAA’s records for its replacement.',
      successor: successors.length === 1 ? successors[0] : undefined,
    };
  }

  if (supersededBy === null) return null;
  const successor = laterDirectives.find(({ number }) => number === supersededBy);
  const date = successor?.effectiveDate ? `, effective ${formatDate(successor.effectiveDate)}` : '';
  return {
    title: `Replaced by ${supersededBy}${date}`,
    message: 'The FAA’s data still lists this directive as current. Check both.',
    successor,
  };
}

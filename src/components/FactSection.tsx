import type { ReactNode } from 'react';

import type { Fact } from '@/core/catalog/facts';
import { CardList } from '@/ui/Card';
import { ValueRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

type FactCardProps = { facts: Fact[]; header?: ReactNode };

export function FactCard({ facts, header }: FactCardProps): ReactNode {
  return (
    <CardList>
      {header}
      {facts.map((fact, index) => (
        <ValueRow key={index} {...fact} />
      ))}
    </CardList>
  );
}

/** Renders nothing without facts. */
export function FactSection({ title, ...cardProps }: FactCardProps & { title: string }): ReactNode {
  if (cardProps.facts.length === 0) return null;
  return (
    <Section title={title}>
      <FactCard {...cardProps} />
    </Section>
  );
}

import type { ReactNode } from 'react';

import { CardList } from './Card';
import { ChoiceRow } from './ListRow';

type RadioListProps<Value extends string> = {
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function RadioList<Value extends string>({
  labels,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <CardList>
      {(Object.keys(labels) as Value[]).map((option) => (
        <ChoiceRow
          key={option}
          role="radio"
          title={labels[option]}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </CardList>
  );
}

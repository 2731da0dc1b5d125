import { useState, type ReactNode } from 'react';

import { CardList } from '@/ui/Card';
import { ActionRow } from '@/ui/ListRow';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** Text that is only this much longer than its preview is shown whole. */
const MIN_HIDDEN_LENGTH = 100;

type TextCardProps = { text: string; previewLength?: number };

/** Selectable paragraphs. A long text starts collapsed to about `previewLength` characters. */
export function TextCard({ text, previewLength = 900 }: TextCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > previewLength + MIN_HIDDEN_LENGTH;
  const visibleText =
    isCollapsible && !isExpanded ? `${text.slice(0, previewLength).replace(/\s+\S*$/, '')}…` : text;
  return (
    <CardList>
      <Column gap="sm" padding="lg">
        {/* One view per paragraph, because iOS draws a very tall text view as blank. */}
        {visibleText.split(/\n+/).map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Column>
      {isCollapsible && (
        <ActionRow
          label={isExpanded ? 'Show less' : 'Show all'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </CardList>
  );
}

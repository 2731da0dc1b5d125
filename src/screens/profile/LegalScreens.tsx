import type { ReactNode } from 'react';

import { CardList } from '@/ui/Card';
import { ScrollScreen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { privacySections, termsSections, type LegalSection } from './legalText';

function LegalDocument({ sections }: { sections: LegalSection[] }): ReactNode {
  return (
    <ScrollScreen>
      <CardList>
        {sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs" padding="lg">
            <Text role="heading" variant="headline">
              {heading}
            </Text>
            <Text selectable color="textSecondary">
              {text}
            </Text>
          </Column>
        ))}
      </CardList>
    </ScrollScreen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalDocument sections={termsSections} />;
}

export function PrivacyScreen(): ReactNode {
  return <LegalDocument sections={privacySections} />;
}

import type { ReactNode } from 'react';

import { DIRECTIVE_DISCLAIMER } from '@/core/disclaimer';
import { Text } from '@/ui/Text';

/** Every directive screen shows this outside its scrolling content, usually in a BottomBar. */
export function DirectiveFooter(): ReactNode {
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      {DIRECTIVE_DISCLAIMER}
    </Text>
  );
}

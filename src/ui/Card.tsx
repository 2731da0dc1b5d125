import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from './theme';

/** A padded surface for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A surface with a divider between its children. Renders nothing without children. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.surface}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

type CardListItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive items look like a CardList. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, backgroundColor: colors.border },
}));

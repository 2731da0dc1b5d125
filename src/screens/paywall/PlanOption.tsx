import type { ReactNode } from 'react';

import { describePlan, formatPlanPrice } from '@/core/accounts/plans';
import type { Plan } from '@/core/services/billing';
import { Badge } from '@/ui/Badge';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type PlanOptionProps = {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
};

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  disabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const { title, subtitle } = describePlan(plan);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'muted'}
      />
      <Column fill>
        <Row wrap gap="sm">
          <Text variant="headline">{title}</Text>
          {savingPercent !== null && <Badge tone="success" label={`Save ${savingPercent}%`} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      <Text variant="headline">{formatPlanPrice(plan)}</Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
}));

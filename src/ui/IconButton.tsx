import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { createStyles, MIN_TOUCH_SIZE, radius, type ColorRole } from './theme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `overlay` is for use on top of a photograph. */
  variant?: 'plain' | 'primary' | 'overlay';
  color?: ColorRole;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'plain' ? 'accent' : 'onPrimary',
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} size={25} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  plain: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { width: 48, height: 48, borderRadius: radius.control, backgroundColor: colors.primary },
  overlay: { borderRadius: radius.pill, backgroundColor: colors.scrim },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { getTint, type ColorName } from '../../utils/colors';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'link';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** One "primary" per screen. "link" is yellow text that sits flush with the content beside it. */
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** Follows the label: a badge or an icon. */
  accessory?: ReactNode;
  /** Replaces `label` for screen readers, where the label needs its context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'secondaryText',
  link: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  accessory,
  accessibilityLabel,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={18} />
      )}
      <Text variant="strong" color={color} style={variant === 'link' ? styles.linkLabel : styles.label}>
        {label}
      </Text>
      {accessory}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, isDisabled, style }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={[useStyles().iconButton, style]}>
      <Icon glyph={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: getTint(colors.danger) },
  plain: {},
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    justifyContent: 'flex-start',
    gap: 6,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  linkLabel: { flexShrink: 1 },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));

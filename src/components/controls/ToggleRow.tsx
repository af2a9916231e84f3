import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({ label, hint, isOn, onChange }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  track: { width: 50, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.text, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.secondaryText },
  thumbOn: { backgroundColor: colors.background },
}));

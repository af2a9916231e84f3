import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { getTint, type ColorName } from '../../utils/colors';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export function Badge({ label, color, icon }: { label: string; color: ColorName; icon?: IconGlyph }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(useColors()[color]) }]}>
      {icon && <Icon glyph={icon} color={color} size={14} />}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a feature that needs Pro. */
export function ProBadge(): ReactNode {
  return <Badge label="Pro" color="accentText" />;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

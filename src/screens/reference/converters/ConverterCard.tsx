import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/controls/Card';
import { IconTile, type IconGlyph } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { NumberInput, type NumberInputProps } from '../../../components/fields/NumberInput';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import { parseNumberField } from '../../../utils/forms/parseNumberField';

/** Narrower inputs would cut off a six-digit figure, so they wrap to one per row. */
const MIN_INPUT_WIDTH = 140;

export interface ConverterHeading {
  title: string;
  /** The conversion rule. */
  subtitle: string;
  icon: IconGlyph;
}

export function ConverterCard({
  title,
  subtitle,
  icon,
  children,
}: ConverterHeading & { children: ReactNode }): ReactNode {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile glyph={icon} color="info" />
        <View style={styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
      </View>
      <View style={styles.grid}>{children}</View>
    </Card>
  );
}

/** One cell of a `ConverterCard`. Only typed text can be in error; a converted number is shown as it is. */
export function ConverterField(props: NumberInputProps): ReactNode {
  const formatText = useFormatText();
  const { fontScale } = useWindowDimensions();
  const parsed = parseNumberField(props.field, props.value);
  const hasError = !parsed.ok && !parsed.isEmpty && typeof props.value !== 'number';
  return (
    <View style={[styles.cell, { minWidth: MIN_INPUT_WIDTH * Math.min(fontScale, 1.5) }]}>
      <NumberInput {...props} error={hasError ? formatText(parsed.message) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

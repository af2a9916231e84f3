import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createUseStyles, useColors, useFontScale } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { useFormatText, useUnitSystem } from '../../context/theme/UnitSystemContext';
import type { FieldValue, NumberField } from '../../utils/forms/fields';
import { isTypedText, parseNumberField } from '../../utils/forms/parseNumberField';
import { formatNumber } from '../../utils/units/format';
import { toQuantity } from '../../utils/units/quantity';
import { convertFromUs, getUnitNotation, isLengthUnit, type Unit, type UnitSystem } from '../../utils/units/units';
import { IconButton } from '../controls/Button';
import { Text } from '../controls/Text';
import { FieldError } from './FieldText';
import { InputBox } from './InputBox';
import { LENGTH_KEYS, SIGN_KEY } from './KeyboardToolbar';
import { useToolbarInput } from './useToolbarInput';

const MIN_LABEL_WIDTH = 88;
const STEPPER_BOX_WIDTH = 60;

export interface NumberInputProps {
  field: NumberField;
  /** Undefined shows the field's default. */
  value: FieldValue | undefined;
  onChange(value: FieldValue): void;
  /** Shown once the input has lost focus. */
  error?: string;
  hint?: string;
  prefill?: number;
  autoFocus?: boolean;
  onBlur?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A labeled number or length input. It keeps the typed text as it is, and shows the parsed value below. */
export const NumberInput = memo(function NumberInput({
  field,
  value,
  onChange,
  error,
  hint,
  prefill,
  autoFocus,
  onBlur,
  style,
}: NumberInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatText = useFormatText();
  const currentUnitSystem = useUnitSystem();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = useFontScale();
  const { unit, layout } = field;
  const label = (currentUnitSystem === 'metric' && field.metricLabel) || field.label;

  const typedText = isTypedText(value) && value.text !== '' ? value : undefined;
  const unitSystem = typedText?.unitSystem ?? currentUnitSystem;
  const presetValue = value === undefined ? field.defaultValue : value;
  const text =
    typedText?.text ?? (typeof presetValue === 'number' ? formatInputNumber(presetValue, unit, unitSystem) : '');
  const changeText = (nextText: string): void => onChange({ text: nextText, unitSystem });
  const { inputRef, ...toolbarHandlers } = useToolbarInput(getToolbarKeys(field, unitSystem), text, changeText);

  const parsed = parseNumberField(field, value);
  const parsedValue = parsed.ok ? parsed.value : undefined;
  const visibleError = isFocused ? undefined : error;
  const hasUnitMarker = /[^\d.,\s−-]/.test(text) && !/^[\d\s/-]+$/.test(text);
  const needsEcho =
    (isLengthUnit(unit) && layout === undefined) || /[^\d.-]/.test(text) || unitSystem !== currentUnitSystem;
  const note = typedText && needsEcho && parsedValue !== undefined ? formatText(toQuantity(parsedValue, unit)) : hint;
  const notation = getUnitNotation(unit, unitSystem);

  const box = (
    <InputBox
      ref={inputRef}
      label={label}
      accessibilityHint={visibleError ?? hint}
      value={text}
      onChangeText={changeText}
      placeholder={prefill === undefined ? undefined : formatInputNumber(prefill, unit, unitSystem)}
      placeholderTextColor={isFocused ? colors.secondaryText : colors.text}
      prefix={hasUnitMarker ? undefined : notation.prefix}
      suffix={hasUnitMarker ? undefined : notation.suffix}
      hasError={visibleError !== undefined}
      keyboardType={field.isInteger ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      autoFocus={autoFocus}
      selectTextOnFocus={typeof presetValue === 'number'}
      submitBehavior="submit"
      style={layout === 'stepper' && styles.centered}
      {...toolbarHandlers}
      onFocus={() => {
        setIsFocused(true);
        toolbarHandlers.onFocus();
      }}
      onBlur={() => {
        setIsFocused(false);
        toolbarHandlers.onBlur();
        onBlur?.();
      }}
    />
  );

  if (layout === undefined) {
    return (
      <View style={[styles.field, style]}>
        <Text variant="caption">{label}</Text>
        {box}
        {visibleError === undefined && note ? (
          <Text variant="caption">{note}</Text>
        ) : (
          <FieldError message={visibleError} />
        )}
      </View>
    );
  }
  const count = parsedValue ?? 0;
  const rowBoxWidth = ((notation.suffix?.length ?? 0) < 10 ? 152 : 184) * fontScale;
  return (
    <View style={[styles.row, style]}>
      <RowLabel label={label} note={note} />
      {layout === 'stepper' ? (
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`Decrease ${label}`}
            isDisabled={count <= (field.min ?? 1)}
            onPress={() => onChange(count - 1)}
          />
          <View style={{ width: STEPPER_BOX_WIDTH * fontScale }}>{box}</View>
          <IconButton
            icon={Plus}
            label={`Increase ${label}`}
            isDisabled={count >= (field.max ?? Infinity)}
            onPress={() => onChange(count + 1)}
          />
        </View>
      ) : (
        <View style={[styles.rowBox, { width: rowBoxWidth }]}>{box}</View>
      )}
      <FieldError message={visibleError} style={styles.rowError} />
    </View>
  );
});

const RowLabel = memo(function RowLabel({ label, note }: { label: string; note?: string }): ReactNode {
  return (
    <View style={[useStyles().rowText, { flexBasis: MIN_LABEL_WIDTH * useFontScale() }]}>
      <Text variant="label">{label}</Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
});

function formatInputNumber(usValue: number, unit: Unit, unitSystem: UnitSystem): string {
  const { maxDecimals, minDecimals } = getUnitNotation(unit, unitSystem);
  const value = convertFromUs(usValue, unit, unitSystem);
  return formatNumber(value, maxDecimals, Number.isInteger(value) ? 0 : minDecimals);
}

function getToolbarKeys({ unit, min = 0 }: NumberField, unitSystem: UnitSystem): string[] {
  if (isLengthUnit(unit)) {
    return unitSystem === 'us' ? LENGTH_KEYS : [];
  }
  return min < 0 || unit === 'degF' ? [SIGN_KEY] : [];
}

const useStyles = createUseStyles(colors => ({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  // The label takes the spare width of a shared line; a box that wraps fills its own line.
  rowText: { flexGrow: 1000, flexShrink: 1 },
  rowError: { width: '100%' },
  rowBox: { flexGrow: 1, maxWidth: '100%' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  centered: { textAlign: 'center', marginHorizontal: -SPACING.sm },
}));

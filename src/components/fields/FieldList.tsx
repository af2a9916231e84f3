import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { areViewsEqual, type FieldView } from '../../utils/forms/describeFields';
import type { FieldValue } from '../../utils/forms/fields';
import { formatDateInput } from '../../utils/parsing/parseDate';
import { Button } from '../controls/Button';
import { ToggleRow } from '../controls/ToggleRow';
import { AreaInput } from './AreaInput';
import { ChoiceInput } from './ChoiceInput';
import { FieldError } from './FieldText';
import { useFormEnvironment } from './FormEnvironment';
import { ListInput } from './ListInput';
import { NumberInput } from './NumberInput';
import { PresetNumberInput } from './PresetNumberInput';
import { TextInputField } from './TextInputField';

const MIN_HALF_WIDTH = 112;

export type ChangeFieldHandler = (path: string, value: FieldValue) => void;

export interface FieldListProps {
  views: FieldView[];
  /** Must be stable, or every field re-renders on each keystroke. */
  onChange: ChangeFieldHandler;
  /** Replaces the environment's `autoFocusPath`. */
  autoFocusPath?: string;
}

/** Lays out fields top to bottom, with half-width fields side by side where they fit. */
export function FieldList({ views, onChange, autoFocusPath }: FieldListProps): ReactNode {
  const environment = useFormEnvironment();
  return (
    <View style={styles.list}>
      {views.map(view => (
        <MemoizedFieldControl
          key={view.path}
          view={view}
          onChange={onChange}
          autoFocus={view.path === (autoFocusPath ?? environment.autoFocusPath)}
        />
      ))}
    </View>
  );
}

interface FieldControlProps {
  view: FieldView;
  onChange: ChangeFieldHandler;
  autoFocus: boolean;
}

const MemoizedFieldControl = memo(
  FieldControl,
  (previous, next) => previous.onChange === next.onChange && areViewsEqual(previous.view, next.view),
);

function FieldControl({ view, onChange, autoFocus }: FieldControlProps): ReactNode {
  const formatText = useFormatText();
  const { onLookUpZone } = useFormEnvironment();
  const minWidth = MIN_HALF_WIDTH * useFontScale();
  const { field, path, value } = view;
  const { label } = field;
  const hint = view.hint && formatText(view.hint);
  const error = view.error && formatText(view.error);
  const changeValue = useCallback((nextValue: FieldValue) => onChange(path, nextValue), [onChange, path]);
  // A prefill is calculated from other fields, so it renders with the result and not with their keystrokes.
  const prefill = useDeferredValue(view.prefill);
  const style = field.isHalfWidth ? [styles.halfWidth, { minWidth }] : styles.fullWidth;
  const renderCell = (control: ReactNode): ReactNode => <View style={style}>{control}</View>;
  const rowInputProps = { view, hint, error, onChange, style, Fields: FieldList };

  // A number, an area or a list takes `style` itself, which leaves a keystroke one view fewer to render and lay out.
  switch (field.kind) {
    case 'number': {
      const inputProps = { field, value, onChange: changeValue, hint, error, prefill };
      const lookupLink = field.codeLookup && onLookUpZone && (
        <Button
          variant="link"
          icon={MapPin}
          label="Look up my zone"
          onPress={() => onLookUpZone(field)}
          style={styles.link}
        />
      );
      return field.presets ? (
        renderCell(<PresetNumberInput {...inputProps} presets={field.presets} accessory={lookupLink} />)
      ) : (
        <NumberInput {...inputProps} autoFocus={autoFocus} style={style} />
      );
    }
    case 'choice':
      return renderCell(
        <ChoiceInput
          label={label}
          options={view.options ?? []}
          chipCount={field.chipCount}
          value={value as string | undefined}
          onChange={changeValue}
          hint={hint}
          error={error}
        />,
      );
    case 'toggle':
      return renderCell(
        <>
          <ToggleRow label={label} hint={hint} isOn={value === true} onChange={changeValue} />
          <FieldError message={error} />
        </>,
      );
    case 'text':
      return renderCell(
        <TextInputField
          label={label}
          hint={hint}
          error={error}
          placeholder={field.placeholder}
          value={typeof value === 'string' ? value : ''}
          onChangeText={changeValue}
        />,
      );
    case 'date':
      return renderCell(
        <DateInput
          label={label}
          hint={hint}
          error={error}
          text={formatDateInput(String(value ?? ''))}
          onChange={changeValue}
        />,
      );
    case 'area':
      return <AreaInput field={field} {...rowInputProps} />;
    case 'list':
      return <ListInput field={field} {...rowInputProps} />;
  }
}

interface DateInputProps {
  label: string;
  text: string;
  hint?: string;
  error?: string;
  onChange(text: string): void;
}

function DateInput({ label, text, hint, error, onChange }: DateInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string>();
  return (
    <TextInputField
      label={label}
      hint={hint}
      error={typedText === undefined ? error : undefined}
      value={typedText ?? text}
      placeholder="MM/DD/YYYY"
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      onChangeText={nextText => {
        setTypedText(nextText);
        onChange(nextText);
      }}
      onBlur={() => setTypedText(undefined)}
    />
  );
}

const styles = StyleSheet.create({
  // Stretching the cells would lay each one out twice, at every level of nested fields.
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.sm, rowGap: SPACING.lg },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  link: { marginVertical: -14 },
});

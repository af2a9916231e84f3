import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import X from 'lucide-react-native/icons/x';
import { Fragment, useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING, TEXT_STYLES } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { createAreaValue } from '../../utils/forms/area';
import type { FieldView } from '../../utils/forms/describeFields';
import type { AreaField } from '../../utils/forms/fields';
import { getRows } from '../../utils/forms/parseForm';
import { MAX_LIST_ROWS } from '../../utils/limits';
import { richText, toQuantity } from '../../utils/units/quantity';
import { Button, IconButton } from '../controls/Button';
import { Divider } from '../controls/Card';
import { Chips } from '../controls/Chips';
import { useStableCallback } from '../controls/useStableCallback';
import { FigureText } from '../results/FigureText';
import { memoizeByContent } from '../results/memoizeByContent';
import type { ChangeFieldHandler, FieldListProps } from './FieldList';
import { FieldError, FieldTitle } from './FieldText';
import { useFormEnvironment, type SavedArea } from './FormEnvironment';

interface AreaInputProps {
  field: AreaField;
  view: FieldView;
  hint?: string;
  error?: string;
  onChange: ChangeFieldHandler;
  /** `FieldList`, passed in because it renders this component. */
  Fields: ComponentType<FieldListProps>;
  style?: StyleProp<ViewStyle>;
}

/** An area as one or more sections, added or subtracted. */
export function AreaInput({ field, view, hint, error, onChange, Fields, style }: AreaInputProps): ReactNode {
  const { savedAreas = [] } = useFormEnvironment();
  const [autoFocusPath, setAutoFocusPath] = useState<string>();
  const { path, rows: sectionViews = [] } = view;
  const sections = getRows(field, view.value);
  const hasSeveralSections = sections.length > 1;

  const chooseShape = useCallback(
    (shapePath: string, shape: string) => {
      setAutoFocusPath(shapePath.replace(/shape$/, shape === 'known' ? 'areaSqFt' : 'lengthFt'));
      onChange(shapePath, shape);
    },
    [onChange],
  );

  const addSection = useStableCallback(() => {
    setAutoFocusPath(`${path}.${sections.length}.lengthFt`);
    onChange(path, [...sections, {}]);
  });

  function removeSection(index: number): void {
    const remainingSections = sections.filter((_, otherIndex) => otherIndex !== index);
    setAutoFocusPath('');
    onChange(
      path,
      remainingSections.length === 1 ? [{ ...remainingSections[0], operation: 'add' }] : remainingSections,
    );
  }

  const applySavedArea = useStableCallback((areaSqFt: number) => {
    setAutoFocusPath('');
    onChange(path, createAreaValue(areaSqFt));
  });

  return (
    <View style={[styles.field, style]}>
      <FieldTitle
        label={field.label}
        hint={hint}
        accessory={
          view.areaSqFt === undefined ? (
            <View style={styles.totalPlaceholder} />
          ) : (
            <FigureText value={toQuantity(view.areaSqFt, 'sqFt')} />
          )
        }
      />
      {sectionViews.map(([operationView, shapeView, ...dimensionViews], index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {hasSeveralSections && operationView && (
            <View style={styles.sectionHeader}>
              <View style={styles.operation}>
                <SectionChips view={operationView} onChoose={onChange} />
              </View>
              <IconButton
                icon={X}
                label={`Remove section ${index + 1}`}
                color="secondaryText"
                onPress={() => removeSection(index)}
              />
            </View>
          )}
          {shapeView && <SectionChips view={shapeView} hasTriangle={hasSeveralSections} onChoose={chooseShape} />}
          <Fields views={dimensionViews} onChange={onChange} autoFocusPath={autoFocusPath} />
        </Fragment>
      ))}
      <FieldError message={error} />
      <AreaLinks
        savedAreas={hasSeveralSections ? [] : savedAreas.filter(({ areaSqFt }) => areaSqFt !== view.areaSqFt)}
        isFull={sections.length >= MAX_LIST_ROWS}
        onApplyArea={applySavedArea}
        onAddSection={addSection}
      />
    </View>
  );
}

interface SectionChipsProps {
  view: FieldView;
  /** A lone section offers a triangle only once it is one, which keeps the common case to two chips. */
  hasTriangle?: boolean;
  onChoose(path: string, choice: string): void;
}

const SectionChips = memoizeByContent(function SectionChips({
  view: { field, path, options = [], value },
  hasTriangle,
  onChoose,
}: SectionChipsProps): ReactNode {
  const formatText = useFormatText();
  const shownOptions = options.filter(option => option.value !== 'triangle' || hasTriangle || value === 'triangle');
  return (
    <Chips
      label={field.label}
      value={value as string}
      onChange={choice => onChoose(path, choice)}
      options={shownOptions.map(option => ({ value: option.value, label: formatText(option.label) }))}
    />
  );
});

interface AreaLinksProps {
  savedAreas: SavedArea[];
  isFull: boolean;
  onApplyArea(areaSqFt: number): void;
  onAddSection(): void;
}

const AreaLinks = memoizeByContent(function AreaLinks({
  savedAreas,
  isFull,
  onApplyArea,
  onAddSection,
}: AreaLinksProps): ReactNode {
  const formatText = useFormatText();
  return (
    <View style={styles.links}>
      {savedAreas.map(({ label, areaSqFt }) => (
        <Button
          key={`${label}/${areaSqFt}`}
          variant="link"
          icon={Ruler}
          label={formatText(richText`Use ${toQuantity(areaSqFt, 'sqFt')} from ${label}`)}
          onPress={() => onApplyArea(areaSqFt)}
        />
      ))}
      <Button variant="link" icon={Plus} label="Add or subtract a section" isDisabled={isFull} onPress={onAddSection} />
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  totalPlaceholder: { height: TEXT_STYLES.figure.lineHeight },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  operation: { flex: 1 },
  links: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});

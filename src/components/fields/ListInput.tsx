import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import type { FieldView } from '../../utils/forms/describeFields';
import type { FormValues, ListField } from '../../utils/forms/fields';
import { hasRowError, readRowInputs } from '../../utils/forms/listRows';
import { getRows } from '../../utils/forms/parseForm';
import { MAX_LIST_ROWS } from '../../utils/limits';
import { Divider } from '../controls/Card';
import { Text } from '../controls/Text';
import { useStableCallback } from '../controls/useStableCallback';
import { CollapsibleRows } from './CollapsibleRows';
import type { ChangeFieldHandler, FieldListProps } from './FieldList';
import { FieldError, FieldTitle } from './FieldText';
import { AddButton, PresetButtons, RemoveButton, RowHeader } from './ListControls';

interface ListInputProps {
  field: ListField;
  view: FieldView;
  hint?: string;
  error?: string;
  onChange: ChangeFieldHandler;
  /** `FieldList`, passed in because it renders this component. */
  Fields: ComponentType<FieldListProps>;
  style?: StyleProp<ViewStyle>;
}

/** Rows of the same fields, added and removed one at a time. With `summarizeRow` they collapse. */
export function ListInput({ field, view, hint, error, onChange, Fields, style }: ListInputProps): ReactNode {
  const [autoFocusPath, setAutoFocusPath] = useState<string>();
  const { path, rows: rowViews = [] } = view;
  const { rowLabel } = field;
  const rows = getRows(field, view.value);
  const isFull = rows.length >= MAX_LIST_ROWS;
  const canRemove = rows.length > (field.minRowCount ?? 0);
  const isSingleField = field.fields.length === 1;

  const [chosenIndex, setChosenIndex] = useState<number>();
  // A reset or a template can remove the open row.
  const expandedIndex = chosenIndex !== undefined && chosenIndex < rows.length ? chosenIndex : undefined;
  const summaries = field.summarizeRow
    ? rowViews.map(views => (hasRowError(views) ? undefined : field.summarizeRow?.(readRowInputs(views))))
    : [];
  // While no row is open, the first one that needs attention opens, and stays open once it is complete.
  const unfinishedIndex = summaries.indexOf(undefined);
  if (unfinishedIndex >= 0 && expandedIndex === undefined) {
    setChosenIndex(unfinishedIndex);
  }

  function expandRow(index: number | undefined): void {
    setAutoFocusPath('');
    setChosenIndex(index);
  }

  const addRow = useStableCallback((values: FormValues) => {
    const firstEmptyField = field.fields.find(
      rowField => rowField.kind === 'number' && rowField.defaultValue === undefined && !(rowField.key in values),
    );
    const hasAreaFirst = field.fields.find(({ kind }) => kind === 'area' || kind === 'number')?.kind === 'area';
    // A preset takes the place of an untouched first row, which would otherwise block the result.
    const replacesBlankRow = unfinishedIndex === 0 && rows === field.defaultValue && Object.keys(values).length > 0;
    const keptRows = replacesBlankRow ? [] : rows;
    setAutoFocusPath(hasAreaFirst ? '' : `${path}.${keptRows.length}.${firstEmptyField?.key}`);
    setChosenIndex(keptRows.length);
    onChange(path, [...keptRows, values]);
  });

  const removeRow = useStableCallback((index: number) =>
    onChange(
      path,
      rows.filter((_, otherIndex) => otherIndex !== index),
    ),
  );

  const renderFields = (views: FieldView[]): ReactNode => (
    <Fields views={views} onChange={onChange} autoFocusPath={autoFocusPath} />
  );

  function renderOpenRow(views: FieldView[], index: number): ReactNode {
    const rowProps = { rowLabel, index, onRemove: canRemove ? removeRow : undefined };
    return isSingleField ? (
      <View key={index} style={styles.singleFieldRow}>
        <View style={styles.growing}>{renderFields(views)}</View>
        <RemoveButton {...rowProps} />
      </View>
    ) : (
      <View key={index}>
        <Divider />
        <RowHeader {...rowProps} />
        {renderFields(views)}
      </View>
    );
  }

  const addButton = <AddButton rowLabel={rowLabel} isDisabled={isFull} onAdd={addRow} />;
  return (
    <View style={[styles.field, style]}>
      <FieldTitle label={field.label} hint={hint} accessory={rows.length === 0 && addButton} />
      {field.summarizeRow ? (
        <CollapsibleRows
          field={field}
          rows={rows}
          rowViews={rowViews}
          summaries={summaries}
          expandedIndex={expandedIndex}
          onExpand={expandRow}
          onChange={nextRows => onChange(path, nextRows)}
          renderFields={renderFields}
        />
      ) : (
        rowViews.map(renderOpenRow)
      )}
      <FieldError message={error} />
      {field.rowPresets && <PresetButtons presets={field.rowPresets} isDisabled={isFull} onAdd={addRow} />}
      {rows.length > 0 && addButton}
      {isFull && <Text variant="caption">{`A list holds up to ${MAX_LIST_ROWS} rows.`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  growing: { flex: 1 },
  singleFieldRow: { flexDirection: 'row', alignItems: 'center' },
});

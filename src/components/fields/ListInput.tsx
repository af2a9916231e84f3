import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import type { FieldView } from '../../utils/forms/describeFields';
import type { FormValues, ListField } from '../../utils/forms/fields';
import { hasRowError, readRowInputs } from '../../utils/forms/listRows';
import { getRows } from '../../utils/forms/parseForm';
import { MAX_LIST_ROWS } from '../../utils/limits';
import { Button, IconButton } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Divider } from '../controls/Card';
import { Text } from '../controls/Text';
import { CollapsibleRows } from './CollapsibleRows';
import type { ChangeFieldHandler, FieldListProps } from './FieldList';
import { FieldError, FieldTitle } from './FieldText';

interface ListInputProps {
  field: ListField;
  view: FieldView;
  hint?: string;
  error?: string;
  onChange: ChangeFieldHandler;
  /** `FieldList`, passed in because it renders this component. */
  Fields: ComponentType<FieldListProps>;
}

/** Rows of the same fields, added and removed one at a time. With `summarizeRow` they collapse. */
export function ListInput({ field, view, hint, error, onChange, Fields }: ListInputProps): ReactNode {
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

  function addRow(values: FormValues): void {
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
  }

  const renderFields = (views: FieldView[]): ReactNode => (
    <Fields views={views} onChange={onChange} autoFocusPath={autoFocusPath} />
  );

  function renderRemoveButton(index: number): ReactNode {
    const removeRow = (): void =>
      onChange(
        path,
        rows.filter((_, otherIndex) => otherIndex !== index),
      );
    return (
      canRemove && (
        <IconButton
          icon={X}
          label={`Remove ${rowLabel} ${index + 1}`}
          color="secondaryText"
          onPress={removeRow}
          style={styles.removeButton}
        />
      )
    );
  }

  function renderOpenRow(views: FieldView[], index: number): ReactNode {
    return isSingleField ? (
      <View key={index} style={styles.singleFieldRow}>
        <View style={styles.growing}>{renderFields(views)}</View>
        {renderRemoveButton(index)}
      </View>
    ) : (
      <View key={index}>
        <Divider />
        <View style={styles.rowHeader}>
          <Text
            variant="captionStrong"
            color="secondaryText"
            style={styles.growing}
          >{`${rowLabel.charAt(0).toUpperCase()}${rowLabel.slice(1)} ${index + 1}`}</Text>
          {renderRemoveButton(index)}
        </View>
        {renderFields(views)}
      </View>
    );
  }

  const addButton = (
    <Button
      variant="link"
      icon={Plus}
      label={`Add ${rowLabel}`}
      isDisabled={isFull}
      onPress={() => addRow({})}
      style={styles.addButton}
    />
  );
  return (
    <View style={styles.field}>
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
      {field.rowPresets && (
        <ButtonRow>
          {field.rowPresets.map(({ label, values }) => (
            <Button key={label} icon={Plus} label={label} isDisabled={isFull} onPress={() => addRow(values)} />
          ))}
        </ButtonRow>
      )}
      {rows.length > 0 && addButton}
      {isFull && <Text variant="caption">{`A list holds up to ${MAX_LIST_ROWS} rows.`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  growing: { flex: 1 },
  singleFieldRow: { flexDirection: 'row', alignItems: 'center' },
  rowHeader: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  removeButton: { marginRight: -SPACING.md },
  addButton: { marginVertical: -SPACING.md },
});

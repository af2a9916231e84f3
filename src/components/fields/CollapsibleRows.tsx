import { Fragment, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../context/services/ServicesContext';
import type { FieldView } from '../../utils/forms/describeFields';
import type { FormValues, ListField, RowSummary } from '../../utils/forms/fields';
import { moveRow } from '../../utils/forms/listRows';
import { Divider } from '../controls/Card';
import { useShowToast } from '../controls/Toast';
import { CollapsibleRow } from './CollapsibleRow';
import { ReorderableRows } from './ReorderableRows';

interface CollapsibleRowsProps {
  field: ListField;
  rows: FormValues[];
  rowViews: FieldView[][];
  summaries: (RowSummary | undefined)[];
  expandedIndex: number | undefined;
  onExpand(index: number | undefined): void;
  onChange(rows: FormValues[]): void;
  renderFields(views: FieldView[]): ReactNode;
}

/** The rows of a list with `summarizeRow`: one line each, with at most one open. */
export function CollapsibleRows({
  field,
  rows,
  rowViews,
  summaries,
  expandedIndex,
  onExpand,
  onChange,
  renderFields,
}: CollapsibleRowsProps): ReactNode {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { rowLabel, isReorderable, minRowCount = 0 } = field;

  function moveRowTo(fromIndex: number, toIndex: number): void {
    const previousIndexes = moveRow([...rows.keys()], fromIndex, toIndex);
    onExpand(expandedIndex === undefined ? undefined : previousIndexes.indexOf(expandedIndex));
    onChange(moveRow(rows, fromIndex, toIndex));
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${rows.length}`);
  }

  function removeRow(index: number): void {
    onExpand(undefined);
    onChange(rows.filter((_, otherIndex) => otherIndex !== index));
    showToast({
      message: `Removed ${rowLabel} ${index + 1}`,
      action: { label: 'Undo', onPress: () => onChange(rows) },
    });
  }

  function renderRow(index: number, handle?: ReactNode): ReactNode {
    const views = rowViews[index] ?? [];
    const isExpanded = index === expandedIndex;
    return (
      <CollapsibleRow
        rowName={`${rowLabel} ${index + 1}`}
        views={views}
        summary={summaries[index]}
        isExpanded={isExpanded}
        handle={handle}
        onToggle={() => onExpand(isExpanded ? undefined : index)}
        onMoveUp={isReorderable && index > 0 ? () => moveRowTo(index, index - 1) : undefined}
        onMoveDown={isReorderable && index < rows.length - 1 ? () => moveRowTo(index, index + 1) : undefined}
        onRemove={rows.length > minRowCount ? () => removeRow(index) : undefined}
      >
        {renderFields(views)}
      </CollapsibleRow>
    );
  }

  return (
    rows.length > 0 && (
      <View>
        {isReorderable ? (
          <ReorderableRows rowLabel={rowLabel} rowCount={rows.length} renderRow={renderRow} onMove={moveRowTo} />
        ) : (
          rows.map((_, index) => <Fragment key={index}>{renderRow(index)}</Fragment>)
        )}
        <Divider />
      </View>
    )
  );
}

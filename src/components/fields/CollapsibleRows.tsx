import { useMemo, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../context/services/ServicesContext';
import type { FieldView } from '../../utils/forms/describeFields';
import type { ChoiceOption, FormValues, ListField, RowSummary } from '../../utils/forms/fields';
import { hasRowError, moveRow } from '../../utils/forms/listRows';
import { Divider } from '../controls/Card';
import { useShowToast } from '../controls/Toast';
import { useStableCallback } from '../controls/useStableCallback';
import { CollapsibleRow, type RowControls } from './CollapsibleRow';
import { useRowDrag } from './useRowDrag';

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

  const moveRowTo = useStableCallback((fromIndex: number, toIndex: number) => {
    const previousIndexes = moveRow([...rows.keys()], fromIndex, toIndex);
    onExpand(expandedIndex === undefined ? undefined : previousIndexes.indexOf(expandedIndex));
    onChange(moveRow(rows, fromIndex, toIndex));
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${rows.length}`);
  });

  const removeRow = useStableCallback((index: number) => {
    onExpand(undefined);
    onChange(rows.filter((_, otherIndex) => otherIndex !== index));
    showToast({
      message: `Removed ${rowLabel} ${index + 1}`,
      action: { label: 'Undo', onPress: () => onChange(rows) },
    });
  });

  const toggleRow = useStableCallback((index: number) => onExpand(index === expandedIndex ? undefined : index));

  const rowCount = rows.length;
  const rowDrag = useRowDrag(rowCount, moveRowTo);
  const controls = useMemo(
    (): RowControls => ({
      rowLabel,
      rowCount,
      rowDrag: isReorderable ? rowDrag : undefined,
      onToggle: toggleRow,
      onRemove: rowCount > minRowCount ? removeRow : undefined,
    }),
    [rowLabel, rowCount, minRowCount, isReorderable, rowDrag, toggleRow, removeRow],
  );

  return (
    rowCount > 0 && (
      <View>
        {rowViews.map((views, index) => (
          <CollapsibleRow
            key={index}
            index={index}
            controls={controls}
            heading={{ option: findChosenOption(views), summary: summaries[index], hasError: hasRowError(views) }}
            fields={index === expandedIndex ? renderFields(views) : undefined}
          />
        ))}
        <Divider />
      </View>
    )
  );
}

function findChosenOption(views: FieldView[]): ChoiceOption | undefined {
  const choice = views.find(({ field }) => field.kind === 'choice');
  return choice?.options?.find(({ value }) => value === choice.value);
}

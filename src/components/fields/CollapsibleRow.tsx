import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { ChoiceOption, RowSummary } from '../../utils/forms/fields';
import { hasEqualContent } from '../../utils/hasEqualContent';
import { Button, IconButton } from '../controls/Button';
import { Divider } from '../controls/Card';
import { Swatch } from '../controls/Chips';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { FigureText } from '../results/FigureText';
import { memoizeByContent } from '../results/memoizeByContent';
import { DraggableRow } from './DraggableRow';
import type { RowDrag } from './useRowDrag';

/** What a row can do. The object must be stable, or every row renders on each keystroke. */
export interface RowControls {
  /** Names one row, in lower case. */
  rowLabel: string;
  rowCount: number;
  /** Undefined where rows keep their order. */
  rowDrag?: RowDrag;
  onToggle(index: number): void;
  /** Undefined while the list is at its minimum length. */
  onRemove?(index: number): void;
}

interface RowProps {
  index: number;
  controls: RowControls;
}

interface RowHeading {
  /** The value of the row's first choice field. */
  option: ChoiceOption | undefined;
  /** Undefined while the row is incomplete or invalid. */
  summary: RowSummary | undefined;
  hasError: boolean;
}

interface CollapsibleRowProps extends RowProps {
  heading: RowHeading;
  /** The row's fields while it is open; undefined while it is closed. */
  fields: ReactNode;
}

/** A list row as one line, which opens to its fields and actions. */
export const CollapsibleRow = memo(
  function CollapsibleRow({ index, controls, heading, fields }: CollapsibleRowProps): ReactNode {
    const { rowLabel, rowCount, rowDrag, onToggle } = controls;
    const rowName = `${rowLabel} ${index + 1}`;
    const isExpanded = fields !== undefined;
    const renderRow = (handle?: ReactNode): ReactNode => (
      <>
        <Divider />
        <View style={styles.header}>
          {handle}
          <SummaryButton {...heading} index={index} rowName={rowName} isExpanded={isExpanded} onToggle={onToggle} />
        </View>
        {isExpanded && (
          <View style={styles.body}>
            {fields}
            <RowActions index={index} rowName={rowName} controls={controls} />
          </View>
        )}
      </>
    );
    const handleLabel = `Reorder ${rowName} of ${rowCount}`;
    return rowDrag ? (
      <DraggableRow index={index} handleLabel={handleLabel} rowDrag={rowDrag} renderRow={renderRow} />
    ) : (
      renderRow()
    );
  },
  (previous, next) =>
    previous.index === next.index &&
    previous.controls === next.controls &&
    previous.fields === next.fields &&
    hasEqualContent(previous.heading, next.heading),
);

interface SummaryButtonProps extends RowHeading, Pick<RowControls, 'onToggle'> {
  index: number;
  /** Names the row for screen readers: "layer 2". */
  rowName: string;
  isExpanded: boolean;
}

const SummaryButton = memoizeByContent(function SummaryButton({
  option,
  summary,
  hasError,
  index,
  rowName,
  isExpanded,
  onToggle,
}: SummaryButtonProps): ReactNode {
  const formatText = useFormatText();
  const title = summary?.title ?? formatText(option?.label ?? rowName);
  const detail = summary && formatText(summary.detail);
  const problem = hasError ? 'Needs a correction' : 'Needs a value';
  const spokenParts = [title, detail, summary ? formatText(summary.value) : problem, rowName].filter(Boolean);
  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      aria-expanded={isExpanded}
      onPress={() => onToggle(index)}
      style={styles.summary}
    >
      {option?.color && <Swatch color={option.color} />}
      <View style={styles.figures}>
        <RowText title={title} detail={detail} problem={summary || isExpanded ? undefined : problem} />
        {summary && <FigureText value={summary.value} />}
      </View>
      <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
    </Touchable>
  );
});

const RowText = memo(function RowText({
  title,
  detail,
  problem,
}: {
  title: string;
  detail?: string;
  problem?: string;
}): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {problem ? (
        <Text variant="caption" color="warning">
          {problem}
        </Text>
      ) : null}
    </View>
  );
});

const RowActions = memo(function RowActions({ index, rowName, controls }: RowProps & { rowName: string }): ReactNode {
  const { rowCount, rowDrag, onRemove } = controls;
  const canMove = rowDrag !== undefined && rowCount > 1;
  if (!canMove && !onRemove) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {canMove && index > 0 && (
        <IconButton
          icon={ArrowUp}
          label={`Move ${rowName} up`}
          color="secondaryText"
          onPress={() => rowDrag.onStep(index, -1)}
        />
      )}
      {canMove && index < rowCount - 1 && (
        <IconButton
          icon={ArrowDown}
          label={`Move ${rowName} down`}
          color="secondaryText"
          onPress={() => rowDrag.onStep(index, 1)}
        />
      )}
      <View style={styles.growing} />
      {onRemove && (
        <Button
          variant="plain"
          icon={Trash}
          label="Remove"
          accessibilityLabel={`Remove ${rowName}`}
          onPress={() => onRemove(index)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  growing: { flex: 1 },
  body: { paddingBottom: SPACING.md, gap: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
});

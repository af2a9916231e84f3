import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createUseStyles, useFontScale, useIsTablet } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { ComparisonRow, ComparisonTable } from '../../utils/calculators/estimate';
import type { FormValues } from '../../utils/forms/fields';
import { Card } from '../controls/Card';
import { Swatch } from '../controls/Chips';
import { Icon } from '../controls/Icon';
import { SectionHeader } from '../controls/SectionHeader';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { memoizeByContent } from './memoizeByContent';

/** A row's label is beside its cells, or above them, or above a grid of cells that each carry their column title. */
type RowLayout = 'inline' | 'columns' | 'grid';

const MAX_INLINE_COLUMN_COUNT = 2;
const MIN_CELL_WIDTH = 72;
/** The width of an inline label, in cells. */
const INLINE_LABEL_FLEX = 1.6;

function useRowLayout(columnCount: number): RowLayout {
  const paneWidth = useWindowDimensions().width / (useIsTablet() ? 2 : 1);
  const cellCapacity = (paneWidth - 4 * SPACING.lg) / (MIN_CELL_WIDTH * useFontScale());
  if (columnCount <= MAX_INLINE_COLUMN_COUNT && columnCount + INLINE_LABEL_FLEX <= cellCapacity) {
    return 'inline';
  }
  return columnCount <= cellCapacity ? 'columns' : 'grid';
}

interface ComparisonCardProps {
  table: ComparisonTable;
  onApply(patch: FormValues): void;
}

export const ComparisonCard = memoizeByContent(function ComparisonCard({
  table,
  onApply,
}: ComparisonCardProps): ReactNode {
  const styles = useStyles();
  const formatText = useFormatText();
  const layout = useRowLayout(table.columns.length);
  return (
    <>
      <SectionHeader title={formatText(table.title)} />
      <Card style={styles.card}>
        {layout !== 'grid' && <ColumnTitles columns={table.columns} isInline={layout === 'inline'} />}
        {table.rows.map((row, index) => (
          <TableRow key={index} row={row} columns={table.columns} layout={layout} onApply={onApply} />
        ))}
        {table.footnote ? (
          <Text variant="caption" style={styles.header}>
            {formatText(table.footnote)}
          </Text>
        ) : null}
      </Card>
    </>
  );
});

const ColumnTitles = memoizeByContent(function ColumnTitles({
  columns,
  isInline,
}: {
  columns: string[];
  isInline: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cells, styles.header]}>
      {isInline && <View style={styles.inlineLabel} />}
      {columns.map(column => (
        <Text key={column} variant="caption" style={isInline ? styles.inlineCell : styles.cell}>
          {column}
        </Text>
      ))}
    </View>
  );
});

const TableRow = memoizeByContent(function TableRow({
  row,
  columns,
  layout,
  onApply,
}: {
  row: ComparisonRow;
  columns: string[];
  layout: RowLayout;
  onApply(patch: FormValues): void;
}): ReactNode {
  const styles = useStyles();
  const formatText = useFormatText();
  const { color, isSelected = false, patch } = row;
  const isInline = layout === 'inline';
  const label = formatText(row.label);
  const cellTexts = row.cells.map(formatText);
  const description = [label, ...cellTexts.map((text, index) => `${columns[index]} ${text}`)].join(', ');
  const cells = cellTexts.map((text, index) =>
    layout === 'grid' ? (
      <View key={index} style={styles.gridCell}>
        <Text variant="caption">{columns[index]}</Text>
        <Text variant="strong">{text}</Text>
      </View>
    ) : (
      <Text key={index} variant="strong" style={isInline ? styles.inlineCell : styles.cell}>
        {text}
      </Text>
    ),
  );
  const rowStyle = [styles.row, isInline && styles.cells, isSelected && styles.selectedRow];
  const content = (
    <>
      <RowLabel label={label} color={color} isSelected={isSelected} layout={layout} />
      {isInline ? cells : <View style={layout === 'grid' ? styles.grid : styles.cells}>{cells}</View>}
    </>
  );
  return patch ? (
    <Touchable
      aria-label={isSelected ? `${description}, selected` : description}
      onPress={() => onApply(patch)}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={description} style={rowStyle}>
      {content}
    </View>
  );
});

interface RowLabelProps extends Pick<ComparisonRow, 'color' | 'isSelected'> {
  label: string;
  layout: RowLayout;
}

const RowLabel = memo(function RowLabel({ label, color, isSelected, layout }: RowLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.label, layout === 'inline' && styles.inlineLabel]}>
      {color && <Swatch color={color} />}
      <Text variant={layout === 'columns' ? 'caption' : 'label'} color="text" style={styles.labelText}>
        {label}
      </Text>
      {isSelected && <Icon glyph={Check} size={16} />}
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm, gap: 0 },
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  row: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.sm, borderRadius: RADIUS.control },
  selectedRow: { backgroundColor: colors.control },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
  inlineLabel: { flex: INLINE_LABEL_FLEX },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  cell: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  gridCell: { minWidth: '47%', maxWidth: '100%' },
  inlineCell: { flex: 1, textAlign: 'right' },
}));

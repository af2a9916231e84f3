import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createUseStyles, useFontScale } from '../../context/theme/ThemeContext';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../../context/theme/tokens';
import { getTint } from '../../utils/colors';
import { Text } from './Text';

export interface DataTableColumn {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
}

export interface DataTableRow {
  /** One per column. The first names the row. */
  cells: string[];
  /** Highlights the row, and says why to screen readers. */
  highlightReason?: string;
}

/** Dense text fits a row of columns only up to this scale. */
const MAX_FONT_SCALE = 1.4;
/** The share of the screen's width that one column needs at a font scale of 1. */
const MIN_CELL_WIDTH = 75;

interface CellsProps {
  columns: DataTableColumn[];
  row: DataTableRow;
}

/**
 * A read-only table, for use inside a `Card`. A screen reader hears each row with its column titles.
 * When large text leaves no room for the columns, each row stacks its cells under their titles.
 */
export function DataTable({ columns, rows }: { columns: DataTableColumn[]; rows: DataTableRow[] }): ReactNode {
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const contentWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
  const isStacked = contentWidth < columns.length * MIN_CELL_WIDTH * fontScale;
  const Cells = isStacked ? StackedCells : ColumnCells;
  const describeRow = ({ cells, highlightReason = '' }: DataTableRow): string =>
    [...cells.map((cell, index) => `${columns[index]?.title}: ${cell}.`), highlightReason].join(' ').trim();
  return (
    <View style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.columns, styles.header]}>
          {columns.map(({ title, flex = 1 }) => (
            <Text key={title} variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.cell, { flex }]}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={[
            styles.row,
            !isStacked && styles.columns,
            rowIndex % 2 === 0 && styles.striped,
            row.highlightReason !== undefined && styles.highlighted,
          ]}
        >
          <Cells columns={columns} row={row} />
        </View>
      ))}
    </View>
  );
}

function ColumnCells({ columns, row: { cells, highlightReason } }: CellsProps): ReactNode {
  const styles = useStyles();
  return cells.map((cell, index) => (
    <Text
      key={index}
      variant={index === 0 || highlightReason ? 'captionStrong' : 'caption'}
      color={highlightReason ? 'accentText' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.cell, { flex: columns[index]?.flex ?? 1 }]}
    >
      {cell}
    </Text>
  ));
}

function StackedCells({ columns, row: { cells, highlightReason } }: CellsProps): ReactNode {
  const styles = useStyles();
  const color = highlightReason ? 'accentText' : 'text';
  return cells.map((cell, index) =>
    index === 0 ? (
      <Text key={index} variant="strong" color={color}>{`${columns[index]?.title} ${cell}`}</Text>
    ) : (
      <View key={index} style={styles.pair}>
        <Text variant="caption">{columns[index]?.title}</Text>
        <Text variant="captionStrong" color={color} style={styles.pairValue}>
          {cell}
        </Text>
      </View>
    ),
  );
}

const useStyles = createUseStyles(colors => ({
  table: { margin: -SPACING.sm },
  row: { gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.control - SPACING.xs },
  columns: { flexDirection: 'row' },
  cell: { minWidth: 0 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  pairValue: { flexGrow: 1, textAlign: 'right' },
  header: { alignItems: 'flex-end' },
  striped: { backgroundColor: colors.control },
  highlighted: { backgroundColor: getTint(colors.accent) },
}));

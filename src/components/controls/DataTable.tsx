import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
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

/** Dense text fits three or four columns on a small phone only up to this scale. */
const MAX_FONT_SCALE = 1.4;

/** A read-only table, for use inside a `Card`. A screen reader hears each row with its column titles. */
export function DataTable({ columns, rows }: { columns: DataTableColumn[]; rows: DataTableRow[] }): ReactNode {
  const styles = useStyles();
  const describeRow = ({ cells, highlightReason = '' }: DataTableRow): string =>
    [...cells.map((cell, index) => `${columns[index]?.title}: ${cell}.`), highlightReason].join(' ').trim();
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        {columns.map(({ title, flex = 1 }) => (
          <Text key={title} variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ flex }}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={[
            styles.row,
            rowIndex % 2 === 0 && styles.striped,
            row.highlightReason !== undefined && styles.highlighted,
          ]}
        >
          {row.cells.map((cell, index) => (
            <Text
              key={index}
              variant={index === 0 || row.highlightReason ? 'captionStrong' : 'caption'}
              color={row.highlightReason ? 'accentText' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ flex: columns[index]?.flex ?? 1 }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  table: { margin: -SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.control - SPACING.xs },
  header: { alignItems: 'flex-end' },
  striped: { backgroundColor: colors.control },
  highlighted: { backgroundColor: getTint(colors.accent) },
}));

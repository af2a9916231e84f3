import Papa from 'papaparse';

export interface CsvRow {
  /** The line on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

function parseRecords(lines: string[], delimiter: string): { cells: string[]; hasUnclosedQuote: boolean }[] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const invalidIndexes = new Set(errors.map(error => error.row));
  return data.map((cells, index) => ({ cells, hasUnclosedQuote: invalidIndexes.has(index) }));
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 0);
}

/**
 * A stray opening quote can be closed by an inch mark on a later line, which is valid CSV. It differs from a
 * cell with a line break in that its first line already holds a whole record.
 */
function isClosedByLaterRecord(firstLine: string, cells: string[], delimiter: string): boolean {
  const hasMultilineLastCell = cells.at(-1)?.includes('\n') ?? false;
  return !hasMultilineLastCell && firstLine.split(delimiter).length >= cells.length;
}

/** Returns the non-empty rows with trimmed cells. A stray quote invalidates its own line only. */
export function readCsvRows(lines: string[], delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  const addRow = (lineIndex: number, rawCells: string[], hasUnclosedQuote: boolean): void => {
    const cells = rawCells.map(cell => cell.trim());
    if (cells.some(cell => cell !== '')) {
      rows.push({ lineNumber: lineIndex + 1, cells, hasUnclosedQuote });
    }
  };

  let lineIndex = 0;
  for (const { cells, hasUnclosedQuote } of parseRecords(lines, delimiter)) {
    const lineCount = 1 + countLineBreaks(cells);
    if (lineCount > 1 && (hasUnclosedQuote || isClosedByLaterRecord(lines[lineIndex] ?? '', cells, delimiter))) {
      for (let index = lineIndex; index < lineIndex + lineCount; index += 1) {
        const [record] = parseRecords([lines[index] ?? ''], delimiter);
        addRow(index, record?.cells ?? [], record?.hasUnclosedQuote ?? false);
      }
    } else {
      addRow(lineIndex, cells, hasUnclosedQuote);
    }
    lineIndex += lineCount;
  }
  return rows;
}

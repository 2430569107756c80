import { readFileSync } from 'node:fs';

import { CsvError, parse } from 'csv-parse/sync';
import type * as z from 'zod';

import { findMaximum, normalizeText } from '@/entities';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 2000;

export interface InputError {
  file: string;
  line: number;
  message: string;
}

export interface TableFormat<Row> {
  requiredColumns: readonly string[];
  optionalColumns: readonly string[];
  /** By default, columns that are not declared are ignored. */
  rejectsUnknownColumns?: boolean;
  /** Receives every declared column as a string; an absent optional column is ''. */
  schema: z.ZodType<Row>;
}

export type ReportError = (message: string) => void;

function toColumnKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

/**
 * Calls `handleRow` for each valid row of a CSV file, and appends to `errors` for each invalid one.
 * Column names match in any order, case or spacing. Blank rows and title rows above the header are skipped.
 */
export function readCsvTable<Row>(
  file: string,
  format: TableFormat<Row>,
  errors: InputError[],
  handleRow: (row: Row, reportError: ReportError) => void,
): void {
  const text = readFileSync(file, 'utf8');
  const columns = [...format.requiredColumns, ...format.optionalColumns];
  let header: { columnIndexes: number[]; cellCount: number; isValid: boolean } | undefined;

  function readHeader(cells: string[], reportError: ReportError): void {
    const keys = cells.map(toColumnKey);
    const missingColumns = format.requiredColumns.filter((column) => !keys.includes(toColumnKey(column)));
    if (missingColumns.length === format.requiredColumns.length) return;

    const repeatedColumns = columns.filter(
      (column) => keys.indexOf(toColumnKey(column)) !== keys.lastIndexOf(toColumnKey(column)),
    );
    const unknownColumns = cells.filter(
      (cell) =>
        format.rejectsUnknownColumns && cell !== '' && !columns.map(toColumnKey).includes(toColumnKey(cell)),
    );
    const messages = [
      ...missingColumns.map((column) => `column "${column}" is missing`),
      ...repeatedColumns.map((column) => `column "${column}" appears more than once`),
      ...unknownColumns.map((column) => `column "${column}" is unknown; expected ${columns.join(', ')}`),
    ];
    messages.forEach((message) => reportError(message));
    header = {
      columnIndexes: columns.map((column) => keys.indexOf(toColumnKey(column))),
      cellCount: keys.findLastIndex(Boolean) + 1,
      isValid: messages.length === 0,
    };
  }

  function readRecord(rawCells: string[], line: number): void {
    const reportError: ReportError = (message) => errors.push({ file, line, message });
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.every((cell) => cell === '')) return;
    if (!header) return readHeader(cells, reportError);
    if (!header.isValid) return;

    const { columnIndexes, cellCount } = header;
    const extraCell = cells.slice(cellCount).find(Boolean);
    if (extraCell) {
      return reportError(`value "${extraCell}" has no column; quote values that contain the separator`);
    }

    const values = Object.fromEntries(
      columns.map((column, index) => [column, cells[columnIndexes[index] ?? -1] ?? '']),
    );
    const result = format.schema.safeParse(values);
    if (result.success) return handleRow(result.data, reportError);
    for (const { path, message } of result.error.issues) {
      const column = String(path[0]);
      reportError(`${column} "${values[column]}" ${message}`);
    }
  }

  try {
    parse(text, {
      bom: true,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      delimiter: findMaximum(
        DELIMITERS,
        (delimiter) => text.slice(0, HEADER_SEARCH_LENGTH).split(delimiter).length,
      ),
      on_record: (cells: string[], { lines }) => {
        readRecord(cells, lines);
        return null;
      },
    });
    if (!header) {
      errors.push({
        file,
        line: 1,
        message: `no UTF-8 header row with columns ${format.requiredColumns.join(', ')}`,
      });
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    errors.push({ file, line: Number(error.lines), message: error.message });
  }
}

import {
  IMPORT_COLUMNS,
  IMPORT_HEADINGS,
  type ImportColumn,
  type ImportKind,
  listImportColumns,
} from '@domivo/domain';
import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { normalizeLabel } from './cells';
import { ImportError, refuseCell } from './ImportDefinition';

export interface Header {
  delimiter: string;
  rowNumber: number;
  headings: string[];
  /** By cell index; undefined under an unknown heading. */
  columns: (ImportColumn | undefined)[];
}

export const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

/** The labels of the console's forms and exports, where they differ. */
const HEADING_ALIASES: Partial<Record<ImportColumn, string[]>> = {
  complexName: ['Жилой комплекс'],
  flatNumber: ['Номер квартиры'],
  contractNumber: ['Номер договора'],
  isConnected: [
    'Management company is connected',
    'Управляющая компания подключена',
  ],
  serial: ['Заводской номер'],
  retentionDays: ['Архив, дней'],
};

function countColumns({ columns }: Header): number {
  return columns.filter(Boolean).length;
}

/** Selects the row and the delimiter that yield the most headings of `kind`. */
export function findHeader(leadingText: string, kind: ImportKind): Header {
  const columnsByLabel = new Map(
    listImportColumns(kind).flatMap(column =>
      [
        column,
        ...Object.values(IMPORT_HEADINGS[column]),
        ...(HEADING_ALIASES[column] ?? []),
      ].map(label => [normalizeLabel(label), column] as const),
    ),
  );
  const [header] = DELIMITERS.flatMap(delimiter =>
    parse(leadingText, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).map((headings, index) => ({
      delimiter,
      rowNumber: index + 1,
      headings,
      columns: headings.map(text => columnsByLabel.get(normalizeLabel(text))),
    })),
  ).sort((left, right) => countColumns(right) - countColumns(left));

  if (!header || countColumns(header) === 0) {
    throw new ImportError(leadingText.trim() ? 'header_missing' : 'no_rows');
  }
  for (const column of IMPORT_COLUMNS[kind].required) {
    if (!header.columns.includes(column)) {
      refuseCell('column_missing', column);
    }
  }
  header.columns.forEach((column, index) => {
    if (column && header.columns.indexOf(column) !== index) {
      refuseCell('column_repeated', column);
    }
  });
  return header;
}

import { pipeline } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  type ImportEncoding,
  type ImportIssue,
  type ImportKind,
  MAX_IMPORT_ROW_COUNT,
} from '@domivo/domain';
import { CsvError, parse } from 'csv-parse';
import { BATCH_SIZE } from '../../database/batches';
import { type Cells, findConversionError, normalizeCell } from './cells';
import { findHeader, type Header, PARSER_OPTIONS } from './header';
import { ImportError } from './ImportDefinition';

export interface UploadedFile {
  kind: ImportKind;
  content: Buffer;
  encoding: ImportEncoding;
}

export interface FileRow {
  rowNumber: number;
  cells: Cells;
  issues: ImportIssue[];
}

interface RowBatch {
  rows: FileRow[];
  /** The part of the file that has been read, from 0 to 1. */
  readFraction: number;
}

const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_LENGTH = 128 * 1024;
/** A sheet's height. It bounds the empty rows, which are otherwise not counted. */
const MAX_ROW_NUMBER = 2 ** 20;
/** ZIP (.xlsx, .ods, .numbers) and OLE (.xls), in hexadecimal. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

function* decodeChunks({ content, encoding }: UploadedFile): Generator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for (
    let end = CHUNK_BYTES;
    end - CHUNK_BYTES < content.length;
    end += CHUNK_BYTES
  ) {
    try {
      yield decoder.decode(content.subarray(end - CHUNK_BYTES, end), {
        stream: end < content.length,
      });
    } catch {
      throw new ImportError('encoding_mismatch');
    }
  }
}

export function readHeader(file: UploadedFile): Header {
  if (WORKBOOK_SIGNATURES.includes(file.content.toString('hex', 0, 4))) {
    throw new ImportError('workbook');
  }
  const [leadingText = ''] = decodeChunks(file);
  return findHeader(leadingText, file.kind);
}

/** Files that were joined together repeat the header. */
function isDataRecord({ headings }: Header, record: string[]): boolean {
  return record.some((text, index) => text.trim() && text !== headings[index]);
}

function createRow(
  { columns, delimiter }: Header,
  record: string[],
  rowNumber: number,
): FileRow {
  const row: FileRow = { rowNumber, cells: {}, issues: [] };
  if (record.slice(columns.length).some(Boolean)) {
    return { ...row, issues: [{ code: 'extra_cells' }] };
  }
  columns.forEach((column, index) => {
    const text = record[index]?.trim();
    if (column && text) {
      row.cells[column] = normalizeCell(column, text);
      const code = findConversionError(column, text, delimiter);
      if (code) {
        row.issues.push({ code, column });
      }
    }
  });
  return row;
}

/** Yields the rows below `header`. Other requests run between the chunks. */
export async function* readRowBatches(
  file: UploadedFile,
  header: Header,
): AsyncGenerator<RowBatch> {
  let readFraction = 0;
  async function* readChunks(): AsyncGenerator<string> {
    for (const text of decodeChunks(file)) {
      yield text;
      readFraction = Math.min(
        1,
        readFraction + CHUNK_BYTES / file.content.length,
      );
      await setImmediate();
    }
  }
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    max_record_size: MAX_ROW_LENGTH,
  });
  // A failure destroys `parser`, whose iterator then throws it.
  pipeline(readChunks(), parser, () => {});

  let rows: FileRow[] = [];
  let rowNumber = 0;
  let rowCount = 0;
  try {
    for await (const record of parser) {
      rowNumber += 1;
      if (rowNumber > header.rowNumber && isDataRecord(header, record)) {
        rows.push(createRow(header, record, rowNumber));
        rowCount += 1;
      }
      if (rowCount > MAX_IMPORT_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new ImportError('too_many_rows');
      }
      if (rows.length === BATCH_SIZE) {
        yield { rows, readFraction };
        rows = [];
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError('quote_unbalanced', undefined, {
          rowNumber: parser.info.records + 1,
        })
      : error;
  }
  if (rowCount === 0) {
    throw new ImportError('no_rows');
  }
  yield { rows, readFraction };
}

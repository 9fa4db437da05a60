import { pipeline } from 'node:stream';
import type { Language } from '@domivo/domain';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null)[];

/** A spreadsheet splits columns and reads numbers by its regional settings. */
const SEPARATORS: Record<Language, { column: string; decimal: string }> = {
  en: { column: ',', decimal: '.' },
  ru: { column: ';', decimal: ',' },
};

interface CsvFile {
  /** ASCII, without an extension. */
  fileName: string;
  language: Language;
  /** Starts with the header row. */
  rows: AsyncIterable<CsvRow>;
}

/**
 * Streams a CSV download. The byte order mark makes Excel read it as UTF-8, and
 * an apostrophe keeps text that starts like a formula from being evaluated.
 */
export function sendCsv(
  reply: FastifyReply,
  { fileName, language, rows }: CsvFile,
): FastifyReply {
  const { column, decimal } = SEPARATORS[language];
  const stringifier = stringify({
    bom: true,
    delimiter: column,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
    cast: { number: value => String(value).replace('.', decimal) },
  });
  // A failure destroys `stringifier`, which Fastify logs and reports.
  pipeline(rows, stringifier, () => {});
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}.csv"`)
    .send(stringifier);
}

// Adapts a cell's text to the field schemas of the console's forms.
import {
  buildingUpdateSchema,
  complexInputSchema,
  entranceUpdateSchema,
  flatNumberSchema,
  type ImportColumn,
  type ImportIssue,
} from '@domivo/domain';
import { z } from 'zod';

export type Cells = Partial<Record<ImportColumn, string>>;

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|янв|фев|мар|апр|ма[йя]|июн|июл|авг|сен|окт|ноя|дек)';
const DATE = new RegExp(
  `^(?:\\d+[./-]\\d+[./-]\\d{2,4}$|\\d+[. -]${MONTH}|${MONTH}[. -]\\d+$)`,
  'i',
);
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR =
  /^#(?:N\/A|Н\/Д|(?:REF|VALUE|NAME|NUM|DIV\/0|ССЫЛКА|ЗНАЧ|ИМЯ|ЧИСЛО|ДЕЛ\/0)[!?])$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2},\d{3}(?![\d.,])/;

const WHOLE_NUMBER_COLUMNS: ImportColumn[] = [
  'entranceName',
  'flatNumber',
  'contractNumber',
  'serial',
  'relayNumber',
  'retentionDays',
];

/** Ignores case, spaces and punctuation in a heading or in a choice. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** Removes the fraction that a column's number format adds, as in "12.00". */
export function normalizeCell(column: ImportColumn, text: string): string {
  return WHOLE_NUMBER_COLUMNS.includes(column)
    ? text.replace(/^(\d+)[.,]00?$/, '$1')
    : text;
}

/** Recognizes text that a spreadsheet has put instead of what was typed. */
export function findConversionError(
  column: ImportColumn,
  text: string,
  delimiter: string,
): ImportIssue['code'] | undefined {
  if (SCIENTIFIC_NOTATION.test(text)) {
    return 'scientific_notation';
  }
  if (FORMULA_ERROR.test(text)) {
    return 'formula_error';
  }
  if (column === 'flatNumber' && DATE.test(text)) {
    return 'converted_to_date';
  }
  // Only a locale with a decimal comma separates columns with semicolons.
  return column === 'value' &&
    delimiter !== ';' &&
    COMMA_GROUPED_NUMBER.test(text)
    ? 'number_ambiguous'
    : undefined;
}

/** Accepts each of `values` by its own text or by one of its labels. */
export function createChoiceCell<Value extends string | boolean>(
  values: readonly Value[],
  listLabels: (value: Value) => string[],
): z.ZodType<Value, string> {
  const valuesByLabel = new Map(
    values.flatMap(value =>
      [String(value), ...listLabels(value)].map(
        label => [normalizeLabel(label), value] as const,
      ),
    ),
  );
  return z
    .string()
    .refine(text => valuesByLabel.has(normalizeLabel(text)))
    .transform(text => valuesByLabel.get(normalizeLabel(text)) as Value);
}

export const booleanCell = createChoiceCell([true, false], value =>
  value ? ['yes', 'y', '1', 'да', 'истина'] : ['no', 'n', '0', 'нет', 'ложь'],
);

export const integerCell = z.string().regex(/^\d+$/).transform(Number);

export const COMPLEX_CELLS = { complexName: complexInputSchema.shape.name };

const BUILDING_CELLS = {
  ...COMPLEX_CELLS,
  buildingAddress: buildingUpdateSchema.shape.address,
};

export const ENTRANCE_CELLS = {
  ...BUILDING_CELLS,
  entranceName: entranceUpdateSchema.shape.name,
};

export const FLAT_CELLS = { ...BUILDING_CELLS, flatNumber: flatNumberSchema };

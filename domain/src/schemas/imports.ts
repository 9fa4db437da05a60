// The console's CSV import.
import { z } from 'zod';
import { INPUT_ERROR_CODES } from '../input/text';
import { type Language, LANGUAGES } from '../language';
import { idSchema } from './fields';

export const MAX_IMPORT_BYTES = 32 * 2 ** 20;
export const MAX_IMPORT_ROW_COUNT = 200_000;

export const IMPORT_KINDS = [
  'addresses',
  'assignments',
  'intercoms',
  'barriers',
  'cameras',
  'meters',
] as const;

/** Labels of the WHATWG Encoding Standard. */
export const IMPORT_ENCODINGS = [
  'utf-8',
  'windows-1251',
  'windows-1252',
  'utf-16le',
] as const;

/** A file can head a column with either language's heading, or with its key. */
export const IMPORT_HEADINGS = {
  complexName: { en: 'Complex', ru: 'ЖК' },
  buildingAddress: { en: 'Building', ru: 'Дом' },
  entranceName: { en: 'Entrance', ru: 'Подъезд' },
  flatNumber: { en: 'Flat', ru: 'Квартира' },
  timeZone: { en: 'Time zone', ru: 'Часовой пояс' },
  isConnected: { en: 'Management connected', ru: 'УК подключена' },
  contractNumber: { en: 'Contract', ru: 'Договор' },
  name: { en: 'Name', ru: 'Название' },
  model: { en: 'Model', ru: 'Модель' },
  url: { en: 'Device address', ru: 'Адрес устройства' },
  username: { en: 'Username', ru: 'Логин' },
  password: { en: 'Password', ru: 'Пароль' },
  relayNumber: { en: 'Relay', ru: 'Реле' },
  isShared: { en: 'Shared door', ru: 'Общая дверь' },
  serial: { en: 'Serial number', ru: 'Серийный номер' },
  retentionDays: { en: 'Archive days', ru: 'Дней архива' },
  sourceUrl: { en: 'Stream address', ru: 'Адрес потока' },
  verificationCode: { en: 'Verification code', ru: 'Код подтверждения' },
  kind: { en: 'Utility', ru: 'Ресурс' },
  value: { en: 'Initial reading', ru: 'Начальное показание' },
  isActive: { en: 'In use', ru: 'Действует' },
} satisfies Record<string, Record<Language, string>>;

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ImportColumn = keyof typeof IMPORT_HEADINGS;

export type ImportColumns = Record<
  'required' | 'optional',
  readonly ImportColumn[]
>;

const BUILDING_COLUMNS = ['complexName', 'buildingAddress'] as const;
const DEVICE_COLUMNS = ['name', 'model', 'url', 'username'] as const;

/** An optional column can be absent or blank, which keeps the stored value. */
export const IMPORT_COLUMNS = {
  addresses: {
    required: [...BUILDING_COLUMNS, 'entranceName', 'flatNumber'],
    optional: ['timeZone', 'isConnected'],
  },
  assignments: {
    required: ['contractNumber', ...BUILDING_COLUMNS, 'flatNumber'],
    optional: [],
  },
  intercoms: {
    required: [...BUILDING_COLUMNS, 'entranceName', ...DEVICE_COLUMNS],
    optional: ['password', 'relayNumber', 'isShared', 'sourceUrl'],
  },
  barriers: {
    required: ['complexName', ...DEVICE_COLUMNS],
    optional: ['password', 'relayNumber'],
  },
  cameras: {
    required: ['serial', 'model', 'retentionDays'],
    optional: ['sourceUrl', 'verificationCode', 'contractNumber'],
  },
  meters: {
    required: [...BUILDING_COLUMNS, 'flatNumber', 'kind', 'serial'],
    optional: ['value', 'isActive'],
  },
} as const satisfies Record<ImportKind, ImportColumns>;

export function listImportColumns(kind: ImportKind): ImportColumn[] {
  return [...IMPORT_COLUMNS[kind].required, ...IMPORT_COLUMNS[kind].optional];
}

export const IMPORT_ERROR_CODES = [
  'workbook',
  'encoding_mismatch',
  'header_missing',
  'column_missing',
  'column_repeated',
  'no_rows',
  'too_many_rows',
  'quote_unbalanced',
  'extra_cells',
  'row_repeated',
  'building_conflict',
  'not_in_register',
  'match_ambiguous',
  'leading_zeros_lost',
  'scientific_notation',
  'converted_to_date',
  'formula_error',
  'number_ambiguous',
  'camera_assigned',
  'camera_released',
  'meter_kind_differs',
] as const;

export const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });

export const importTemplateQuerySchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
});

export const importQuerySchema = z.object({
  encoding: z.enum(IMPORT_ENCODINGS).default('utf-8'),
  /** Chosen by the client, which reads the progress under this id. */
  progressId: idSchema.optional(),
});

/** `percent` is null unless the import is running. */
export const importProgressSchema = z.object({ percent: z.int().nullable() });

/** Holds no cell's text, since a shifted row can have a password in any column. */
const importErrorSchema = z.object({
  code: z.enum([...IMPORT_ERROR_CODES, ...INPUT_ERROR_CODES]),
  /** As a spreadsheet numbers it. Absent for an error of the whole file. */
  rowNumber: z.int().optional(),
  column: z.enum(Object.keys(IMPORT_HEADINGS) as ImportColumn[]).optional(),
  /** The earlier row that this one repeats. */
  otherRowNumber: z.int().optional(),
});

export const importReportSchema = z.object({
  isApplied: z.boolean(),
  newRowCount: z.int(),
  changedRowCount: z.int(),
  unchangedRowCount: z.int(),
  errorCount: z.int(),
  /** The first of `errorCount` errors. */
  errors: z.array(importErrorSchema),
  ignoredHeadings: z.array(z.string()),
  /** The first new and the first changed rows, without their secrets. */
  sampleRows: z.array(
    z.object({
      rowNumber: z.int(),
      status: z.enum(['new', 'changed']),
      cells: z.record(z.string(), z.string()),
    }),
  ),
});

export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];
export type ImportQuery = z.output<typeof importQuerySchema>;
export type ImportProgress = z.output<typeof importProgressSchema>;
export type ImportIssue = z.output<typeof importErrorSchema>;
export type ImportReport = z.output<typeof importReportSchema>;

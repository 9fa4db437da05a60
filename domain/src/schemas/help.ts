import { z } from 'zod';
import type { TextRules } from '../input/text';
import type { LocalizedText } from '../language';
import { TICKET_TOPICS } from '../requestRules';
import { managementContactInputSchema } from './complexStaff';
import { createTextField, idSchema } from './fields';

const localizedTextSchema = z.object({ en: z.string(), ru: z.string() });

function createLocalizedField(
  rules: Omit<TextRules, 'minLength'>,
): z.ZodType<LocalizedText, LocalizedText> {
  const field = createTextField({ ...rules, minLength: 1 });
  return z.object({ en: field, ru: field });
}

/** Entries are listed in ascending order of it. */
const positionSchema = z.int().min(0).max(9_999);

export const faqEntrySchema = z.object({
  id: idSchema,
  topic: z.enum(TICKET_TOPICS),
  question: localizedTextSchema,
  answer: localizedTextSchema,
  position: positionSchema,
});

export const faqEntryInputSchema = faqEntrySchema.omit({ id: true }).extend({
  question: createLocalizedField({ maxLength: 200 }),
  answer: createLocalizedField({ maxLength: 2_000, isMultiline: true }),
});

export const supportContactSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  phone: z.string(),
  hours: localizedTextSchema,
  position: positionSchema,
});

export const supportContactInputSchema = z.object({
  name: createLocalizedField({ maxLength: 100 }),
  phone: managementContactInputSchema.shape.phone,
  hours: createLocalizedField({ maxLength: 100 }),
  position: positionSchema,
});

/** Each line is a paragraph, or after "#" a heading. */
export const privacyPolicySchema = z.object({ text: localizedTextSchema });

export const privacyPolicyInputSchema = z.object({
  text: createLocalizedField({ maxLength: 20_000, isMultiline: true }),
});

/** Holds both languages, so that a cached copy survives a change of language. */
export const helpSchema = z.object({
  contacts: z.array(supportContactSchema),
  faqEntries: z.array(faqEntrySchema),
  /** The texts are empty until staff publish a policy. */
  privacyPolicy: privacyPolicySchema,
});

export type FaqEntry = z.output<typeof faqEntrySchema>;
export type PrivacyPolicy = z.output<typeof privacyPolicySchema>;
export type Help = z.output<typeof helpSchema>;

import { z } from 'zod';
import { createTextField, idSchema, instantSchema } from './fields';

export const MESSAGE_TITLE_RULES = { minLength: 1, maxLength: 100 };
export const MESSAGE_BODY_RULES = {
  minLength: 1,
  maxLength: 4_000,
  isMultiline: true,
};
/** Four parts of a concatenated UCS-2 SMS. */
export const MESSAGE_SMS_RULES = {
  minLength: 1,
  maxLength: 268,
  isMultiline: true,
};

export const MESSAGE_AUDIENCES = ['building', 'complex', 'everyone'] as const;

export const importantMessageSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  /** The name of the complex or the building's address; null for everyone. */
  audienceName: z.string().nullable(),
  createdAt: instantSchema,
});

/** `audience` is explicit, so that a forgotten id cannot address everyone. */
export const importantMessageInputSchema = z
  .object({
    title: createTextField(MESSAGE_TITLE_RULES),
    body: createTextField(MESSAGE_BODY_RULES),
    audience: z.enum(MESSAGE_AUDIENCES),
    complexId: idSchema.nullish(),
    buildingId: idSchema.nullish(),
    /** Also sent by SMS, if present. */
    smsText: createTextField(MESSAGE_SMS_RULES).nullish(),
  })
  .superRefine((message, context) => {
    if (message.audience !== 'everyone' && !message[`${message.audience}Id`]) {
      context.addIssue({
        code: 'custom',
        path: [`${message.audience}Id`],
        message: 'required',
      });
    }
  });

export const staffImportantMessageSchema = importantMessageSchema.extend({
  smsText: z.string().nullable(),
  status: z.enum(['sending', 'sent']),
  recipientCount: z.int(),
  /** Distinct phones of the recipients who accept SMS. */
  smsCount: z.int(),
  /** The SMS that the gateway has accepted. */
  sentSmsCount: z.int(),
});

export type ImportantMessage = z.output<typeof importantMessageSchema>;
export type ImportantMessageInput = z.output<
  typeof importantMessageInputSchema
>;
export type StaffImportantMessage = z.output<
  typeof staffImportantMessageSchema
>;

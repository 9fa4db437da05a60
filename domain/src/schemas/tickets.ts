import { z } from 'zod';
import {
  REPLY_CHANNELS,
  TICKET_REPLY_RULES,
  TICKET_STATUSES,
  TICKET_TEXT_RULES,
} from '../requestRules';
import {
  contractScopeSchema,
  createPageSchema,
  createTextField,
  idSchema,
  instantSchema,
} from './fields';
import { requestThreadSchema } from './requests';
import { photoUrlsSchema } from './uploads';

/** `messages` holds the replies that follow `text`. */
export const ticketSchema = requestThreadSchema.extend({
  userId: idSchema,
  /** Null for the data deletion of a user without a contract. */
  contractId: idSchema.nullable(),
  topic: z.string(),
  text: z.string(),
  replyChannel: z.enum(REPLY_CHANNELS),
  status: z.enum(TICKET_STATUSES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const ticketPageSchema = createPageSchema(ticketSchema);

export const ticketFormSchema = z.object({
  topic: createTextField({ minLength: 1, maxLength: 100 }),
  text: createTextField(TICKET_TEXT_RULES),
  photoUrls: photoUrlsSchema.default([]),
  replyChannel: z.enum(REPLY_CHANNELS).default('chat'),
});

export const ticketCreationSchema = contractScopeSchema.extend(
  ticketFormSchema.shape,
);

export const ticketReplySchema = z.object({
  text: createTextField(TICKET_REPLY_RULES),
});

export type Ticket = z.output<typeof ticketSchema>;
export type TicketCreation = z.output<typeof ticketCreationSchema>;

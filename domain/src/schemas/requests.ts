import { z } from 'zod';
import {
  REPLY_CHANNELS,
  REQUEST_COMMENT_RULES,
  REQUEST_PAGE_SIZE,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  SERVICE_ACTIONS,
} from '../requestRules';
import {
  contractScopeSchema,
  createPageSchema,
  createTextField,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';
import { SERVICE_KINDS } from './services';

/** Decimal digits, which people see as the request's or the ticket's number. */
export const requestIdSchema = z.string().regex(/^\d{1,15}$/);
export const requestParamsSchema = z.object({ id: requestIdSchema });
export const requestStatusSchema = z.enum(REQUEST_STATUSES);
export const requestCommentSchema = createTextField(REQUEST_COMMENT_RULES);

/** A row of Requests. With the type `service` it is a complete ServiceRequest. */
export const requestEntrySchema = z.object({
  id: requestIdSchema,
  type: z.enum(REQUEST_TYPES),
  contractId: idSchema.nullable(),
  status: requestStatusSchema,
  /** A cancelled request has the status `rejected` and no reason. */
  isCancelled: z.boolean(),
  /** Of a ticket or a management request. */
  topic: z.string().nullable(),
  /** What the author wrote. A list shortens it unless the type is `service`. */
  comment: z.string(),
  action: z.enum(SERVICE_ACTIONS).nullable(),
  /** Null when the request adds a tariff of the catalogue. */
  serviceId: idSchema.nullable(),
  serviceKind: z.enum(SERVICE_KINDS).nullable(),
  tariffName: z.string().nullable(),
  /** Set in a tariff change: the tariff that `tariffName` replaces. */
  previousTariffName: z.string().nullish(),
  desiredDate: z.iso.date().nullable(),
  updatedAt: instantSchema,
});

export const requestPageSchema = createPageSchema(requestEntrySchema);

export const requestQuerySchema = contractScopeSchema.extend({
  cursor: pageQuerySchema.shape.cursor,
  limit: pageQuerySchema.shape.limit.unwrap().default(REQUEST_PAGE_SIZE),
});

const statusChangeSchema = z.object({
  status: requestStatusSchema,
  reason: z.string().nullable(),
  at: instantSchema,
});

export const MESSAGE_SENDERS = ['subscriber', 'support'] as const;

export const ticketMessageSchema = z.object({
  id: z.string(),
  from: z.enum(MESSAGE_SENDERS),
  /** `call`: the text summarizes a phone call. `sms`: it was also sent by SMS. */
  channel: z.enum(REPLY_CHANNELS),
  text: z.string(),
  at: instantSchema,
});

/** The lists are oldest first. Only a ticket has messages. */
export const requestThreadSchema = z.object({
  id: requestIdSchema,
  photoUrls: z.array(z.string()),
  history: z.array(statusChangeSchema),
  messages: z.array(ticketMessageSchema),
});

export const requestDetailSchema = requestEntrySchema
  .extend({
    ...requestThreadSchema.shape,
    tariffId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .omit({ messages: true });

export const serviceRequestCreationSchema = contractScopeSchema
  .extend({
    action: z.enum(SERVICE_ACTIONS),
    serviceId: idSchema.nullish(),
    /** A tariff of the catalogue to connect; with `serviceId`, as its new tariff. */
    tariffId: idSchema.nullish(),
    /** Today or later in the contract's time zone. */
    desiredDate: z.iso.date(),
    comment: requestCommentSchema.default(''),
  })
  .refine(({ serviceId, tariffId }) => serviceId ?? tariffId, {
    path: ['serviceId'],
    message: 'required',
  })
  .refine(({ action, tariffId }) => !tariffId || action === 'connect', {
    path: ['tariffId'],
    message: 'invalid_value',
  });

/** A row of a staff queue. */
export const queuedRequestSchema = requestEntrySchema.extend({
  /** The author; null after a data deletion. */
  userId: idSchema.nullable(),
  contractNumber: z.string().nullable(),
  holderName: z.string().nullable(),
  address: z.string().nullable(),
  /** The author's phone. */
  phone: z.string().nullable(),
  replyChannel: z.enum(REPLY_CHANNELS).nullable(),
  createdAt: instantSchema,
});

export const statusUpdateSchema = z
  .object({
    /** Only a reply makes a ticket `answered`. */
    status: requestStatusSchema.exclude(['new', 'answered']),
    /** Shown to the subscriber. */
    reason: requestCommentSchema.nullish(),
  })
  .refine(({ status, reason }) => status !== 'rejected' || reason, {
    path: ['reason'],
    message: 'required',
  });

export type RequestEntry = z.output<typeof requestEntrySchema>;
export type RequestDetail = z.output<typeof requestDetailSchema>;
export type RequestThread = z.output<typeof requestThreadSchema>;
export type StatusChange = z.output<typeof statusChangeSchema>;
export type TicketMessage = z.output<typeof ticketMessageSchema>;
export type QueuedRequest = z.output<typeof queuedRequestSchema>;
export type ServiceRequestCreation = z.output<
  typeof serviceRequestCreationSchema
>;

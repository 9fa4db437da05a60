import { z } from 'zod';
import {
  createPageSchema,
  createTextField,
  idSchema,
  instantSchema,
} from './fields';
import { SERVICE_KINDS } from './services';

export const OFFER_TITLE_RULES = { minLength: 1, maxLength: 70 };
export const OFFER_BODY_RULES = {
  minLength: 1,
  maxLength: 2_000,
  isMultiline: true,
};

export const offerSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The terms. */
  body: z.string(),
  /** The promoted service, which selects the picture. */
  serviceKind: z.enum(SERVICE_KINDS).nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  /** Whether the requested contract takes part. */
  joined: z.boolean(),
});

export const offerPageSchema = createPageSchema(offerSchema);

/** A slide of the carousel on Home. It is the same for every contract. */
export const featuredOfferSchema = offerSchema.pick({
  id: true,
  title: true,
  serviceKind: true,
  endsAt: true,
});

/** Excludes the years that an incompletely typed date has. */
const offerInstantSchema = z.iso.datetime({ offset: true }).regex(/^20/);

export const offerInputSchema = z
  .object({
    title: createTextField(OFFER_TITLE_RULES),
    body: createTextField(OFFER_BODY_RULES),
    serviceKind: offerSchema.shape.serviceKind.default(null),
    startsAt: offerInstantSchema,
    endsAt: offerInstantSchema,
    /** Notifies subscribers once, when the offer has started. */
    shouldNotify: z.boolean().default(false),
  })
  .refine(
    ({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)),
    {
      path: ['endsAt'],
      message: 'end_before_start',
    },
  );

export const staffOfferSchema = offerSchema.omit({ joined: true }).extend({
  status: z.enum(['scheduled', 'running', 'ended']),
  shouldNotify: z.boolean(),
  announcedAt: instantSchema.nullable(),
  participantCount: z.int(),
});

export const offerParticipantSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  contractId: idSchema,
  contractNumber: z.string(),
  holderName: z.string().nullable(),
  address: z.string(),
  joinedAt: instantSchema,
});

export type Offer = z.output<typeof offerSchema>;
export type FeaturedOffer = z.output<typeof featuredOfferSchema>;
export type StaffOffer = z.output<typeof staffOfferSchema>;

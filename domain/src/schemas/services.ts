import { z } from 'zod';
import { amountSchema, createPageSchema, idSchema } from './fields';

export const SERVICE_KINDS = [
  'internet',
  'tv',
  'cctv',
  'intercom',
  'barrier',
] as const;
export const SERVICE_STATUSES = ['active', 'suspended', 'pending'] as const;

export const serviceSchema = z.object({
  id: idSchema,
  contractId: idSchema,
  kind: z.enum(SERVICE_KINDS),
  tariffName: z.string(),
  monthlyPrice: amountSchema,
  status: z.enum(SERVICE_STATUSES),
});

export const servicePageSchema = createPageSchema(serviceSchema);

export type Service = z.output<typeof serviceSchema>;
export type ServiceKind = Service['kind'];
export type ServiceStatus = Service['status'];

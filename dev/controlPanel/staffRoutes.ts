import { idSchema, STAFF_ROLES } from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { createStaffMember } from '../seed/staff';

const memberOptionsSchema = z.object({
  role: z.enum(STAFF_ROLES),
  contractId: idSchema.optional(),
});

export function registerStaffControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  app.post('/staff', { schema: { body: memberOptionsSchema } }, ({ body }) =>
    createStaffMember(devContext, body),
  );
}

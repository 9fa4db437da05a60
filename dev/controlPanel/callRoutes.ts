import { setTimeout as sleep } from 'node:timers/promises';
import { idParamsSchema, idSchema } from '@domivo/domain';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import { requireFound } from '../../server/src/http/problems';
import { flats } from '../../server/src/modules/addresses/tables';
import { calls } from '../../server/src/modules/calls/tables';
import { contracts } from '../../server/src/modules/contracts/tables';
import { intercoms } from '../../server/src/modules/doors/tables';
import type { DevContext } from '../DevContext';

const POLL_INTERVAL_MS = 20;
const RING_START_TIMEOUT_MS = 10_000;

export function registerCallControlRoutes(
  app: HttpApp,
  { context: { database }, callGateway }: DevContext,
): void {
  app.post(
    '/calls',
    { schema: { body: z.object({ contractId: idSchema }) } },
    async ({ body: { contractId } }) => {
      const [panel] = await database
        .select({ intercomId: intercoms.id, flatNumber: flats.number })
        .from(contracts)
        .innerJoin(flats, eq(flats.id, contracts.flatId))
        .innerJoin(intercoms, eq(intercoms.entranceId, flats.entranceId))
        .where(and(eq(contracts.id, contractId), not(contracts.isClosed)))
        .orderBy(intercoms.name);
      const { intercomId, flatNumber } = requireFound(
        panel,
        'intercom of contract',
        contractId,
      );
      const id = await callGateway.dialNumber(intercomId, flatNumber);
      const signal = AbortSignal.timeout(RING_START_TIMEOUT_MS);
      while (!(await database.$count(calls, eq(calls.id, id)))) {
        await sleep(POLL_INTERVAL_MS, undefined, { signal });
      }
      return { id };
    },
  );

  app.post(
    '/calls/:id/hang-up',
    { schema: { params: idParamsSchema } },
    async ({ params }) => {
      await callGateway.hangUpCall(params.id);
      return {};
    },
  );
}

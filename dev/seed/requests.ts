import { HOUR_MS, type RequestStatus } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import {
  type Database,
  getOnlyRow,
} from '../../server/src/database/connection';
import { services } from '../../server/src/modules/billing/tables';
import { selectOpenContractId } from '../../server/src/modules/contracts/queries';
import { contractLinks } from '../../server/src/modules/contracts/tables';
import {
  type RequestRecord,
  requests,
  requestStatusChanges,
  ticketMessages,
} from '../../server/src/modules/requests/tables';
import type { DevContext } from '../DevContext';
import { seedTariffCatalogue } from './tariffCatalogue';

const STEP_INTERVAL_MS = 0.7 * HOUR_MS;

interface SampleRequest extends Partial<RequestRecord> {
  contractNumber: string;
  ageHours: number;
  /** Later statuses, each with a ticket's message or a request's reason. */
  steps: [status: RequestStatus, text?: string][];
}

const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    contractNumber: '0012345',
    ageHours: 1490,
    action: 'connect',
    serviceKind: 'cctv',
    text: 'One camera above the front door. Weekdays after 18:00 suit us.',
    steps: [
      ['in_progress', 'An engineer will call to agree on the time.'],
      ['done'],
    ],
  },
  {
    contractNumber: '0012345',
    ageHours: 603,
    topic: 'billing',
    replyChannel: 'call',
    text: 'I paid by bank transfer on Friday and the balance hasn’t changed.',
    steps: [
      [
        'answered',
        'The transfer had no contract number. We found it and credited it.',
      ],
      ['closed'],
    ],
  },
  {
    contractNumber: '0012345',
    ageHours: 221,
    action: 'suspend',
    serviceKind: 'intercom',
    text: 'We are away until spring.',
    steps: [
      [
        'rejected',
        'The intercom serves the whole entrance, so it can’t be suspended for one flat.',
      ],
    ],
  },
  {
    contractNumber: '0012345',
    ageHours: 26,
    topic: 'internet',
    replyChannel: 'chat',
    text: 'The connection drops every evening at about nine for a few minutes.',
    steps: [
      [
        'answered',
        'Sorry about that. Does it also drop over a cable, or only on Wi-Fi?',
      ],
      ['open', 'Only on Wi-Fi. The computer on the cable stays online.'],
      [
        'answered',
        'We have moved your router to a less crowded channel. Please tell us if it drops again tonight.',
      ],
    ],
  },
  {
    contractNumber: '0020417',
    ageHours: 5,
    action: 'suspend',
    serviceKind: 'tv',
    text: 'We are renovating the living room.',
    steps: [],
  },
  {
    contractNumber: '0020417',
    ageHours: 2,
    topic: 'tv',
    replyChannel: 'sms',
    text: 'The sports channels have had no sound since this morning.',
    steps: [],
  },
];

async function insertSample(
  database: Database,
  { contractNumber, ageHours, steps, ...values }: SampleRequest,
): Promise<void> {
  const [link] = await database
    .select({
      userId: contractLinks.userId,
      contractId: contractLinks.contractId,
    })
    .from(contractLinks)
    .where(eq(contractLinks.contractId, selectOpenContractId(contractNumber)))
    .orderBy(contractLinks.createdAt);
  const [service] =
    link && values.serviceKind
      ? await database
          .select({ serviceId: services.id, tariffName: services.tariffName })
          .from(services)
          .where(
            and(
              eq(services.contractId, link.contractId),
              eq(services.kind, values.serviceKind),
            ),
          )
      : [];
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
  const firstStep: SampleRequest['steps'][number] = [service ? 'new' : 'open'];
  const getStepTime = (index: number): Date =>
    new Date(createdAt.getTime() + index * STEP_INTERVAL_MS);
  const { id: requestId } = getOnlyRow(
    await database
      .insert(requests)
      .values({
        ...values,
        ...link,
        ...service,
        type: service ? 'service' : 'ticket',
        status: (steps.at(-1) ?? firstStep)[0],
        desiredDate: service && createdAt.toISOString().slice(0, 10),
        createdAt,
        updatedAt: getStepTime(steps.length),
      })
      .returning(),
  );
  for (const [index, [status, text]] of [firstStep, ...steps].entries()) {
    const step = { requestId, createdAt: getStepTime(index) };
    await database
      .insert(requestStatusChanges)
      .values({ ...step, status, reason: service && text });
    if (text && values.replyChannel) {
      const isAnswer = status === 'answered';
      await database.insert(ticketMessages).values({
        ...step,
        text,
        sender: isAnswer ? 'support' : 'subscriber',
        channel: isAnswer ? values.replyChannel : 'chat',
      });
    }
  }
}

/** Creates the catalogue, and the test logins' past requests and tickets. */
export async function seedRequests({
  context: { database },
}: DevContext): Promise<void> {
  await seedTariffCatalogue(database);
  if ((await database.$count(requests, eq(requests.type, 'service'))) === 0) {
    for (const sample of SAMPLE_REQUESTS) {
      await insertSample(database, sample);
    }
  }
}

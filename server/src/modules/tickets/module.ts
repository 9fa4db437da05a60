import { ticketReplySchema } from '@domivo/domain';
import { handleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { registerRequestQueue } from '../requests/queues';
import { registerStaffAction } from '../staff/resources';
import { sendAnswerSms, sendAnswerSmsJob } from './answerSms';
import { registerTicketRoutes } from './routes';
import { addSupportAnswer } from './service';

const ANSWER_ACTIONS = [
  { action: 'reply', summary: 'Answer a ticket', isCall: false },
  { action: 'log-call', summary: 'Log a phone call in a ticket', isCall: true },
];

export const ticketsModule: ServerModule = {
  jobs: [handleJob(sendAnswerSmsJob, sendAnswerSms)],

  registerRoutes(app, context) {
    registerTicketRoutes(app, context);
    const queue = registerRequestQueue(app, context, 'tickets', ['ticket']);
    for (const { isCall, ...description } of ANSWER_ACTIONS) {
      registerStaffAction(queue, {
        ...description,
        body: ticketReplySchema,
        apply: (transaction, { row, body }) =>
          addSupportAnswer(transaction, row, { ...body, isCall }),
      });
    }
  },
};

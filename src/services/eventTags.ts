import type { ServerEvent } from '@domivo/domain';
import type { ApiTag } from './api';

/** Returns the tags of the queries that `event` makes obsolete. */
export function getEventTags(event: ServerEvent): ApiTag[] {
  switch (event.type) {
    case 'contract.updated':
      // A synchronization also changes `isCredited` of a payment.
      return [
        'Home',
        'Payment',
        'Complex',
        'Cameras',
        'Door',
        'Inbox',
        { type: 'Billing', id: event.contractId },
      ];
    case 'complex.updated':
      return ['Complex'];
    case 'request.updated':
      return ['RequestList', { type: 'Request', id: event.requestId }];
    case 'call.ringing':
    case 'call.updated':
      return [{ type: 'Call', id: event.contractId }];
    case 'autopay.updated':
      return ['Home', { type: 'Autopay', id: event.contractId }];
    case 'cameras.updated':
      return ['Cameras'];
    case 'household.updated':
      return ['Home', 'Household'];
    case 'pass.updated':
      return ['Pass'];
    case 'payment.updated':
      return [
        'Home',
        { type: 'Payment', id: event.paymentId },
        { type: 'Autopay', id: event.contractId },
      ];
    case 'notification.created':
    case 'notification.read':
      return ['Home', 'Inbox'];
    case 'ready':
      return [];
  }
}

import type { ContractPermission } from '@domivo/domain';
import type { Transaction } from '../../database/connection';
import { listPermittedUsers } from '../contracts/links';
import { publishMessages } from '../events/channel';
import { notifications } from './tables';

type NotificationContent = Pick<
  typeof notifications.$inferInsert,
  'contractId' | 'kind' | 'refType' | 'refId' | 'title'
>;

/** Notifies the users who have `permission` in the content's contract. */
export async function notifyContractUsers(
  transaction: Transaction,
  permission: ContractPermission,
  content: NotificationContent,
): Promise<void> {
  const recipients = await listPermittedUsers(
    transaction,
    [content.contractId],
    permission,
  );
  if (recipients.length === 0) {
    return;
  }
  await transaction
    .insert(notifications)
    .values(recipients.map(({ userId }) => ({ ...content, userId })));
  await publishMessages(
    transaction,
    recipients.map(({ userId, contractId }) => ({
      userId,
      event: { type: 'notification.created', contractId },
    })),
  );
}

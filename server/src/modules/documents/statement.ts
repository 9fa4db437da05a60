import { CHARGE_TYPES, LOCALES } from '@domivo/domain';
import { SERVICE_NAMES } from '../../formatting';
import { BillingDocument, type DocumentScope } from './BillingDocument';
import { DOCUMENT_LABELS } from './labels';
import type { StatementRow } from './queries';

export async function renderStatement(
  scope: DocumentScope,
  month: string,
  rows: StatementRow[],
): Promise<Buffer> {
  const { contract, language } = scope;
  const labels = DOCUMENT_LABELS[language];
  const monthName = new Date(month).toLocaleDateString(LOCALES[language], {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const document = new BillingDocument(
    scope,
    `${labels.statement} ${monthName}`,
  );

  function addTotal(
    label: string,
    amountMinorUnits: number,
    style: 'strong' | 'muted',
  ): void {
    const text = document.formatAmount(amountMinorUnits);
    document.addRow([
      { text: label, width: 0.8, style, align: 'right' },
      { text, width: 0.2, style, align: 'right' },
    ]);
  }

  await document.addTable(
    [
      { text: labels.date, width: 0.25, style: 'strong' },
      { text: labels.description, width: 0.42, style: 'strong' },
      { text: labels.service, width: 0.15, style: 'strong' },
      { text: labels.amount, width: 0.18, style: 'strong', align: 'right' },
    ],
    rows,
    ({ postedAt, note, type, serviceKind, amount }) => [
      document.formatTime(postedAt),
      note || labels[type],
      serviceKind ? SERVICE_NAMES[serviceKind][language] : '',
      document.formatAmount(-amount, { hasPlusSign: true }),
    ],
  );
  if (rows.length === 0) {
    document.addText(labels.noCharges, 'muted');
  }

  document.addSpace();
  for (const type of CHARGE_TYPES) {
    const total = rows
      .filter(row => row.type === type)
      .reduce((sum, row) => sum + row.amount, 0);
    if (type !== 'refund' || total !== 0) {
      const label = labels[`${type}Total`];
      addTotal(label, type === 'payment' ? -total : total, 'strong');
    }
  }
  addTotal(
    `${labels.balanceAt} ${document.formatTime(contract.synchronizedAt)}`,
    contract.balance,
    'muted',
  );
  return document.renderFile();
}

import { BillingDocument, type DocumentScope } from './BillingDocument';
import { DOCUMENT_LABELS, type DocumentLabels } from './labels';

interface Receipt {
  amountMinorUnits: number;
  paidAt: Date;
  details: [labelName: keyof DocumentLabels, value: string | null][];
}

export function renderReceipt(
  scope: DocumentScope,
  { amountMinorUnits, paidAt, details }: Receipt,
): Promise<Buffer> {
  const labels = DOCUMENT_LABELS[scope.language];
  const document = new BillingDocument(scope, labels.receipt);
  document.addRule();
  document.addSpace();
  document.addDetail(
    labels.amount,
    document.formatAmount(amountMinorUnits),
    'heading',
  );
  document.addDetail(labels.date, document.formatTime(paidAt));
  for (const [labelName, value] of details) {
    document.addDetail(labels[labelName], value);
  }
  document.addSpace();
  document.addRule();
  document.addText(labels.receiptNotice, 'muted');
  return document.renderFile();
}

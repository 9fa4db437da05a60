import { z } from 'zod';
import { findTestCard } from './testCards';

export const cardFormSchema = z.object({
  cardNumber: z.string().default(''),
  expiryDate: z.string().trim().default(''),
  securityCode: z.string().trim().default(''),
});

export type CardForm = z.output<typeof cardFormSchema>;
export type CardField = keyof CardForm;

/** The slash is optional, because a numeric keypad has none. */
function isFutureExpiryDate(text: string): boolean {
  const match = /^(0[1-9]|1[0-2]) ?\/? ?(\d{2})$/.exec(text);
  return (
    match !== null &&
    Date.UTC(2000 + Number(match[2]), Number(match[1])) > Date.now()
  );
}

export function listInvalidFields(form: CardForm): CardField[] {
  const validity: Record<CardField, boolean> = {
    cardNumber: findTestCard(form.cardNumber) !== undefined,
    expiryDate: isFutureExpiryDate(form.expiryDate),
    securityCode: /^\d{3}$/.test(form.securityCode),
  };
  return cardFormSchema.keyof().options.filter(field => !validity[field]);
}

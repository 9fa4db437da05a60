import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@domivo/domain';

export interface PaymentOrder {
  /** From createReference. The gateway holds one payment per reference. */
  reference: string;
  customerId: string;
  amountMinorUnits: number;
  currency: string;
  description: string;
}

export interface PaymentPageOrder extends PaymentOrder {
  returnUrl: string;
  shouldSaveCard: boolean;
  language: Language;
  expiresInSeconds: number;
}

export interface GatewayPayment {
  /**
   * `awaiting_customer`: nothing is charged until the customer acts.
   * `processing`: the outcome is not known yet, and money may have moved.
   */
  state: 'awaiting_customer' | 'processing' | 'succeeded' | 'failed';
  receivedMinorUnits: number;
  currency: string;
  cardLastDigits: string | null;
  /** Identifies the saved card in chargeSavedCard and deleteSavedCard. */
  cardToken: string | null;
}

/** The card processor. Every call rejects with an IntegrationError. */
export interface PaymentGateway {
  /** Returns a new random reference in the gateway's format. */
  createReference(): string;
  /** Returns the URL of the payment page. */
  createPaymentPage(order: PaymentPageOrder): Promise<string>;
  /** A decline or a deleted card resolves with the state `failed`. */
  chargeSavedCard(
    order: PaymentOrder,
    cardToken: string,
  ): Promise<GatewayPayment>;
  /** Resolves to null when the gateway has no payment with `reference`. */
  findPayment(
    reference: string,
    signal?: AbortSignal,
  ): Promise<GatewayPayment | null>;
  /** Also resolves when the card is already deleted. */
  deleteSavedCard(cardToken: string): Promise<void>;
  /**
   * Returns null for an invalid signature. `reference` is null for an event
   * that does not concern a payment.
   */
  verifyWebhook(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
  ): { reference: string | null } | null;
}

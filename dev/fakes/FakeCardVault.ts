import { randomBytes } from 'node:crypto';
import { type CardOutcome, TEST_CARDS, type TestCard } from './testCards';

export interface FakeSavedCard {
  customerId: string;
  outcome: CardOutcome;
}

/** Returns the test card whose last digits are encoded in `cardToken`. */
export function decodeCardToken(cardToken: string): TestCard | undefined {
  return TEST_CARDS.find(card => cardToken.startsWith(getTokenPrefix(card)));
}

function getTokenPrefix(card: TestCard): string {
  return `pm_${card.number.slice(-4)}_`;
}

/** Saved cards. A token encodes its test card, so it survives a restart. */
export class FakeCardVault {
  readonly cards = new Map<string, FakeSavedCard>();
  /** Distinguishes a deleted token from one that an earlier process issued. */
  private readonly knownTokens = new Set<string>();

  /** Returns the card token. */
  saveCard(
    card: TestCard,
    customerId: string,
    cardToken = getTokenPrefix(card) + randomBytes(8).toString('hex'),
  ): string {
    this.knownTokens.add(cardToken);
    this.cards.set(cardToken, { customerId, outcome: card.offSessionOutcome });
    return cardToken;
  }

  findCard(cardToken: string, customerId: string): FakeSavedCard | undefined {
    const restoredCard = this.decodeUnknownToken(cardToken);
    if (restoredCard) {
      this.saveCard(restoredCard, customerId, cardToken);
    }
    return this.cards.get(cardToken);
  }

  /** Returns whether the card existed. */
  deleteCard(cardToken: string): boolean {
    const restoredCard = this.decodeUnknownToken(cardToken);
    this.knownTokens.add(cardToken);
    return this.cards.delete(cardToken) || restoredCard !== undefined;
  }

  private decodeUnknownToken(cardToken: string): TestCard | undefined {
    return this.knownTokens.has(cardToken)
      ? undefined
      : decodeCardToken(cardToken);
  }
}

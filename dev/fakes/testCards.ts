export type CardOutcome = 'succeeded' | 'failed' | 'processing';

export interface TestCard {
  number: string;
  description: string;
  russianDescription: string;
  /** The outcome on the payment page. */
  outcome: CardOutcome;
  /** The outcome of a charge to the saved card. */
  offSessionOutcome: CardOutcome;
}

export const SUCCEEDING_CARD: TestCard = {
  number: '4242 4242 4242 4242',
  description: 'Succeeds',
  russianDescription: 'Платёж проходит',
  outcome: 'succeeded',
  offSessionOutcome: 'succeeded',
};

export const DECLINING_CARD: TestCard = {
  number: '4000 0000 0000 0002',
  description: 'Declines',
  russianDescription: 'Банк отказывает',
  outcome: 'failed',
  offSessionOutcome: 'failed',
};

export const TEST_CARDS: readonly TestCard[] = [
  SUCCEEDING_CARD,
  DECLINING_CARD,
  {
    number: '4000 0000 0000 3220',
    description: 'Stays pending',
    russianDescription: 'Остаётся в обработке',
    outcome: 'processing',
    offSessionOutcome: 'processing',
  },
  {
    number: '4000 0000 0000 0341',
    description: 'Succeeds, then declines for autopay',
    russianDescription: 'Проходит, но не для автоплатежа',
    outcome: 'succeeded',
    offSessionOutcome: 'failed',
  },
];

function getCardDigits(cardNumber: string): string {
  return cardNumber.replace(/[\s-]/g, '');
}

export function findTestCard(cardNumber: string): TestCard | undefined {
  return TEST_CARDS.find(
    card => getCardDigits(card.number) === getCardDigits(cardNumber),
  );
}

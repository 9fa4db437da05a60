import type { Language } from '@domivo/domain';

const ENGLISH_TEXT = {
  title: 'Card payment',
  testMode: 'Test mode: no money moves',
  cardNumber: 'Card number',
  expiryDate: 'Expiry date',
  expiryPlaceholder: 'MM/YY',
  securityCode: 'Security code',
  pay: 'Pay',
  testCards: 'Test cards',
  cardNumberError: 'Use one of the test cards listed below.',
  expiryDateError: 'Enter a future date as MM/YY.',
  securityCodeError: 'Enter 3 digits.',
  expired: 'This payment link has expired. Return to the app and start again.',
};

export type PaymentPageText = typeof ENGLISH_TEXT;

export const PAYMENT_PAGE_TEXT: Record<Language, PaymentPageText> = {
  en: ENGLISH_TEXT,
  ru: {
    title: 'Оплата картой',
    testMode: 'Тестовый режим: без списаний',
    cardNumber: 'Номер карты',
    expiryDate: 'Срок действия',
    expiryPlaceholder: 'ММ/ГГ',
    securityCode: 'Код CVC',
    pay: 'Оплатить',
    testCards: 'Тестовые карты',
    cardNumberError: 'Выберите одну из тестовых карт ниже.',
    expiryDateError: 'Введите будущую дату: ММ/ГГ.',
    securityCodeError: 'Введите 3 цифры.',
    expired:
      'Ссылка на оплату устарела. Вернитесь в приложение и начните заново.',
  },
};

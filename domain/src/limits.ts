import type { AmountRange } from './money';

export const PAYMENT_AMOUNT_RANGE: AmountRange = {
  minimum: 10_00,
  maximum: 100_000_00,
};
export const AUTOPAY_THRESHOLD_RANGE: AmountRange = {
  minimum: 0,
  maximum: PAYMENT_AMOUNT_RANGE.maximum,
};
export const PAYMENT_POLL_INTERVAL_MS = 5_000;
export const PAYMENT_POLL_DURATION_MS = 120_000;

export const SMS_CODE_LENGTH = 6;
export const SMS_CODE_TTL_SECONDS = 300;
export const SMS_CODE_RESEND_SECONDS = 60;
export const SMS_CODE_MAX_ATTEMPTS = 5;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 100;

/** After this time without a response, the app presents its cached data. */
export const API_TIMEOUT_MS = 15_000;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const SPENDING_MONTH_COUNT = 12;

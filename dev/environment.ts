/** A cron expression for 31 February, which disables a scheduled job. */
export const UNMATCHED_SCHEDULE = '0 0 31 2 *';

/** The server's configuration in development, apart from addresses. */
export const DEV_ENVIRONMENT = {
  SECRET_KEY: 'development-secret-key-of-32-characters',
  LOG_LEVEL: 'error',
  // A busy workstation is not an overloaded server.
  OVERLOAD_EVENT_LOOP_DELAY_MS: '0',
  OVERLOAD_DATABASE_QUEUE_LENGTH: '0',
  OPERATOR_COUNTRY: 'RU',
  OPERATOR_CURRENCY: 'RUB',
  OPERATOR_TIME_ZONE: 'Europe/Moscow',
  BILLING_TIMEOUT_MS: '5000',
  PAYMENT_TIMEOUT_MS: '5000',
  SMS_TIMEOUT_MS: '5000',
  // A test's inbox must not depend on the date. The control panel runs the job.
  CHARGE_REMINDER_SCHEDULE: UNMATCHED_SCHEDULE,
  CALL_FORWARDING_DOOR_CODE: '5',
};

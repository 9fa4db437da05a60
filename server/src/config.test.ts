import { expect, test } from 'vitest';
import { loadConfig, productionConfigSchema } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://domivo@database.example/domivo',
  PUBLIC_URL: 'https://api.example/',
  SECRET_KEY: 'k'.repeat(32),
  OPERATOR_COUNTRY: 'KZ',
  OPERATOR_CURRENCY: 'KZT',
  OPERATOR_TIME_ZONE: 'Asia/Almaty',
  BILLING_URL: 'https://billing.example',
  BILLING_CREDENTIAL: 'Bearer token',
  PAYMENT_URL: 'https://payments.example',
  PAYMENT_API_KEY: 'key',
  PAYMENT_WEBHOOK_KEY: 'key',
  SMS_URL: 'https://sms.example',
  SMS_USERNAME: 'domivo',
  SMS_PASSWORD: 'password',
  SMS_SENDER: 'Domivo',
};

test('applies defaults to unset and empty variables', () => {
  expect(
    loadConfig(
      { ...ENVIRONMENT, PORT: '', SMS_ALLOWED_COUNTRIES: 'KZ, RU' },
      productionConfigSchema,
    ),
  ).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4100,
    PUBLIC_URL: 'https://api.example',
    SMS_ALLOWED_COUNTRIES: ['KZ', 'RU'],
    AUTH_REDIRECT_URIS: ['app.domivo.subscriber://auth/callback'],
  });
});

test.each(Object.keys(ENVIRONMENT))('%s has no default', name => {
  expect(() => loadConfig({})).toThrow(`${name}: is not set`);
});

test.each([
  ['SECRET_KEY', 'short-secret'],
  ['PUBLIC_URL', 'http://api.example'],
  ['MEDIA_URL', 'http://video.example'],
  ['MEDIA_URL', 'http://127.0.0.1.example'],
  ['OPERATOR_TIME_ZONE', 'Mars/Olympus'],
  ['OPERATOR_COUNTRY', 'XX'],
  ['BILLING_SYNC_SCHEDULE', 'hourly'],
])('refuses %s=%s without repeating the value', (name, value) => {
  const loadInvalidConfig = () =>
    loadConfig({ ...ENVIRONMENT, [name]: value }, productionConfigSchema);
  expect(loadInvalidConfig).toThrow(name);
  expect(loadInvalidConfig).not.toThrow(value);
});

import path from 'node:path';
import { SERVICE_STATUSES } from '@domivo/domain';
import { expect, test } from '@playwright/test';
import { FakeBillingServer } from '../../dev/fakes/FakeBillingServer';
import { FakePaymentServer } from '../../dev/fakes/FakePaymentServer';
import { serializeWebhook } from '../../dev/fakes/paymentMessages';
import { collectPages } from '../../server/src/integrations/billing/collectPages';
import {
  createTmForumGateway,
  tmForumConfigSchema,
} from '../../server/src/integrations/billing/tmForum';
import {
  createHyperswitchGateway,
  hyperswitchConfigSchema,
} from '../../server/src/integrations/payments/hyperswitch';
import { createLogger } from '../../server/src/logger';
import { ApiDescription } from './support/ApiDescription';
import { createCleanupStack } from './support/cleanup';

const { API_SPECS_DIRECTORY } = process.env;

const BILLING_FILE_NAMES = [
  'TMF637-ProductInventory-v4.0.0.swagger.json',
  'TMF666-Account-v4.0.0.swagger.json',
  'TMF676-Payment-v4.0.0.swagger.json',
  'TMF678-CustomerBill-v4.0.0.swagger.json',
];

test.skip(!API_SPECS_DIRECTORY, 'API_SPECS_DIRECTORY is not set');

const { addCleanup } = createCleanupStack();

/** Starts a fake that records each request with its response in `exchanges`. */
async function startRecordingFake(FakeClass) {
  class RecordingFake extends FakeClass {
    exchanges = [];

    registerApiRoutes(api) {
      api.addHook('onSend', async (request, reply, payload) => {
        this.exchanges.push({
          method: request.method,
          url: new URL(request.url, this.url),
          requestBody: request.body,
          status: reply.statusCode,
          responseBody: JSON.parse(payload),
        });
      });
      super.registerApiRoutes(api);
    }
  }
  const fake = new RecordingFake();
  await fake.start();
  addCleanup(() => fake.close());
  return fake;
}

/** Returns the operation's name with the status. */
function expectConformance(description: ApiDescription, exchange) {
  const { method, url, requestBody, status, responseBody } = exchange;
  const operation = description?.findOperation(method, url.pathname);
  expect(operation, `${method} ${url.pathname}`).toBeDefined();
  const label = `${operation.name} ${status}`;

  // TM Forum leaves filters undeclared: each is the path of a row's attribute.
  for (const name of url.searchParams.keys()) {
    if (!operation.queryNames.includes(name)) {
      expect(responseBody[0], label).toHaveProperty(name.replace(/\.gte$/, ''));
    }
  }
  if (operation.requestSchema || requestBody) {
    expect
      .soft(
        description.listViolations(operation.requestSchema, requestBody),
        `request of ${label}`,
      )
      .toEqual([]);
  }
  const responseSchema = operation.getResponseSchema(status);
  expect(responseSchema, label).toBeDefined();
  expect
    .soft(description.listViolations(responseSchema, responseBody), label)
    .toEqual([]);
  return label;
}

function addBillingAccount({ store }: FakeBillingServer) {
  const { accountId } = store.addAccount({
    contractNumber: '00123',
    phone: '+79001234567',
    holderName: 'Анна Иванова',
    address: 'Lesnaya 5, flat 12',
    currency: 'RUB',
    balanceMinorUnits: -350_00,
    nextChargeAt: new Date(),
  });
  const [{ productId }] = [...SERVICE_STATUSES, 'terminated'].map(status =>
    store.addProduct(accountId, {
      kind: 'tv',
      tariffName: 'Cinema',
      monthlyPriceMinorUnits: 299_90,
      status,
    }),
  );
  for (const [type, amountMinorUnits] of [
    ['charge', 299_90],
    ['charge', -50_00],
    ['refund', 10_00],
  ]) {
    store.postEntry(accountId, {
      type,
      amountMinorUnits,
      productId,
      postedAt: new Date(),
      note: 'Note',
    });
  }
  return accountId;
}

test('the billing adapter and its fake conform to the TM Forum descriptions', async () => {
  const fake = await startRecordingFake(FakeBillingServer);
  const accountId = addBillingAccount(fake);
  const gateway = createTmForumGateway(
    tmForumConfigSchema.parse(fake.getEnvironment()),
    { defaultCountry: 'RU', currency: 'RUB', logger: createLogger('silent') },
  );
  const filter = { accountId, since: new Date(0) };
  const credit = {
    paymentId: 'payment-1',
    accountId,
    amountMinorUnits: 350_00,
    currency: 'RUB',
  };

  await gateway.creditPayment(credit);
  await gateway.creditPayment({ ...credit, accountId: 'unknown' });
  await gateway.lookUpCredit(credit);
  await gateway.getAccount(accountId);
  await expect(gateway.getAccount('unknown')).rejects.toThrow();
  await gateway.findAccountByNumber('00123');
  await collectPages(gateway.listAccounts());
  await collectPages(gateway.listProducts(filter));
  await collectPages(gateway.listLedgerEntries(filter));
  await collectPages(gateway.listBillSchedules(filter));

  const descriptions = BILLING_FILE_NAMES.map(
    fileName => new ApiDescription(path.join(API_SPECS_DIRECTORY, fileName)),
  );
  const labels = fake.exchanges.map(exchange =>
    expectConformance(
      descriptions.find(description =>
        description.findOperation(exchange.method, exchange.url.pathname),
      ),
      exchange,
    ),
  );
  expect([...new Set(labels)].sort()).toEqual([
    'GET /appliedCustomerBillingRate 200',
    'GET /billingAccount 200',
    'GET /billingAccount/{id} 200',
    'GET /billingAccount/{id} 404',
    'GET /customerBill 200',
    'GET /payment 200',
    'GET /product 200',
    'GET /refund 200',
    'POST /payment 201',
    'POST /payment 400',
  ]);
});

test('the payment adapter and its fake conform to the Hyperswitch description', async () => {
  const fake = await startRecordingFake(FakePaymentServer);
  const gateway = createHyperswitchGateway(
    hyperswitchConfigSchema.parse({
      ...fake.getEnvironment(),
      PAYMENT_PROFILE_ID: 'pro_1',
    }),
  );
  const createOrder = (shouldSaveCard = false) => ({
    reference: gateway.createReference(),
    customerId: 'customer-1',
    amountMinorUnits: 350_00,
    currency: 'RUB',
    description: 'Contract 00123',
    returnUrl: 'https://app.example/return',
    shouldSaveCard,
    language: 'en',
    expiresInSeconds: 900,
  });
  const order = createOrder(true);

  await gateway.findPayment(order.reference);
  await gateway.createPaymentPage(createOrder());
  await gateway.createPaymentPage(order);
  await gateway.createPaymentPage(order);
  await fake.completePayment(order.reference, 'succeeded');
  const { cardToken } = await gateway.findPayment(order.reference);
  await gateway.chargeSavedCard(createOrder(), cardToken);
  await gateway.deleteSavedCard(cardToken);
  await gateway.deleteSavedCard(cardToken);

  // The fake follows Hyperswitch's source where the description contradicts it:
  // amount_capturable can be 0, and an error is {error: {type, message, code}}.
  const description = new ApiDescription(
    path.join(API_SPECS_DIRECTORY, 'hyperswitch-v1.openapi.json'),
    ({ components }) => {
      for (const { properties } of Object.values(components.schemas)) {
        delete properties?.amount_capturable?.minimum;
      }
    },
  );
  const unwrapError = ({ error: { type, ...fields } }) => ({
    error_type: type,
    ...fields,
  });
  const labels = fake.exchanges.map(({ responseBody, ...exchange }) =>
    expectConformance(description, {
      ...exchange,
      responseBody:
        exchange.status === 200 ? responseBody : unwrapError(responseBody),
    }),
  );
  expect([...new Set(labels)].sort()).toEqual([
    'DELETE /payment_methods/{method_id} 200',
    'DELETE /payment_methods/{method_id} 404',
    'GET /payments/{payment_id} 200',
    'GET /payments/{payment_id} 404',
    'POST /payments 200',
    'POST /payments 400',
  ]);

  const listWebhookViolations = (text: string) =>
    description.listViolations(
      { $ref: '#/components/schemas/OutgoingWebhook' },
      JSON.parse(text),
    );
  for (const status of ['succeeded', 'failed', 'processing']) {
    const text = serializeWebhook(fake.payments.get(order.reference), status);
    expect(listWebhookViolations(text), status).toEqual([]);
    expect(listWebhookViolations(text.replace('last4', 'last'))).not.toEqual(
      [],
    );
  }
});

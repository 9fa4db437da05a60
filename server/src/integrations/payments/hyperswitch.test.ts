import { createHmac } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { FakePaymentServer } from '../../../../dev/fakes/FakePaymentServer';
import {
  startFakeServer,
  startStubServer,
} from '../../../../dev/fakes/testServers';
import { IntegrationError } from '../IntegrationError';
import {
  createHyperswitchGateway,
  hyperswitchConfigSchema,
} from './hyperswitch';

async function createFixture(environment = {}) {
  const server = await startFakeServer(new FakePaymentServer());
  const config = hyperswitchConfigSchema.parse({
    ...server.getEnvironment(),
    ...environment,
  });
  const gateway = createHyperswitchGateway(config);
  const order = {
    reference: gateway.createReference(),
    customerId: 'customer-1',
    amountMinorUnits: 350_00,
    currency: 'RUB',
    description: 'Contract <b>100</b>',
    returnUrl: 'https://app.example/return?paymentId=1',
    shouldSaveCard: false,
    language: 'en',
    expiresInSeconds: 900,
  };
  return { server, config, gateway, order };
}

async function createStubFixture(handleRequest, environment = {}) {
  const { url, requests } = await startStubServer(handleRequest);
  return {
    ...(await createFixture({ PAYMENT_URL: url, ...environment })),
    requests,
  };
}

function submitCard(pageUrl, cardNumber, fields = {}) {
  const body = new URLSearchParams({
    cardNumber,
    expiryDate: '12/99',
    securityCode: '123',
    ...fields,
  });
  return fetch(pageUrl, { method: 'POST', body, redirect: 'manual' });
}

async function saveCard({ gateway, order }, cardNumber = '4242424242424242') {
  const reference = gateway.createReference();
  await submitCard(
    await gateway.createPaymentPage({
      ...order,
      reference,
      shouldSaveCard: true,
    }),
    cardNumber,
  );
  return (await gateway.findPayment(reference)).cardToken;
}

describe('payment page', () => {
  test.each([
    ['4242 4242 4242 4242', 'succeeded', 350_00],
    ['4000 0000 0000 0002', 'failed', 0],
    ['4000 0000 0000 3220', 'processing', 0],
  ])(
    'card %s gives state=%s',
    async (cardNumber, state, receivedMinorUnits) => {
      const { gateway, order } = await createFixture();
      const response = await submitCard(
        await gateway.createPaymentPage(order),
        cardNumber,
      );
      expect(response.headers.get('location')).toBe(
        `${order.returnUrl}&payment_id=${order.reference}&status=${state}`,
      );
      expect(await gateway.findPayment(order.reference)).toEqual({
        state,
        receivedMinorUnits,
        currency: 'RUB',
        cardLastDigits: cardNumber.slice(-4),
        cardToken: null,
      });
    },
  );

  test.each([
    [{ cardNumber: '"><b>1' }, 'Use one of the test cards'],
    [{ expiryDate: '01/20' }, 'Enter a future date'],
    [{ securityCode: '' }, 'Enter 3 digits'],
  ])('refuses %j and escapes all text', async (fields, expectedError) => {
    const { gateway, order } = await createFixture();
    const response = await submitCard(
      await gateway.createPaymentPage(order),
      '4242424242424242',
      fields,
    );
    const html = await response.text();
    expect(html).toContain(expectedError);
    expect(html).not.toContain('<b>');
    expect((await gateway.findPayment(order.reference)).state).toBe(
      'awaiting_customer',
    );
  });

  test("is in the order's language, ignores faultMode and expires", async () => {
    const { server, gateway, order } = await createFixture();
    const pageUrl = await gateway.createPaymentPage({
      ...order,
      language: 'ru',
    });
    server.faultMode = 'error';
    expect(await (await fetch(pageUrl)).text()).toMatch(/Оплатить 350,00\s₽/);
    server.payments.get(order.reference).expiresAt = new Date(0);
    expect((await submitCard(pageUrl, '4242424242424242')).status).toBe(410);
  });

  test('a retry after a lost response returns the existing page', async () => {
    const { server, gateway, order } = await createFixture({
      PAYMENT_TIMEOUT_MS: '1000',
    });
    server.faultMode = 'timeout';
    await expect(gateway.createPaymentPage(order)).rejects.toThrow('timeoutMs');
    const { pageUrl } = server.payments.get(order.reference);
    server.faultMode = 'none';
    expect(await gateway.createPaymentPage(order)).toBe(pageUrl);
  });

  test('sends the profile id and rejects a reply without a link', async () => {
    const { gateway, order, requests } = await createStubFixture(
      () => ({ json: { payment_link: null } }),
      { PAYMENT_PROFILE_ID: 'pro_1' },
    );
    await expect(gateway.createPaymentPage(order)).rejects.toThrow(
      'payment_link',
    );
    expect(JSON.parse(requests[0].body)).toMatchObject({
      profile_id: 'pro_1',
      payment_id: expect.stringMatching(/^\w{30}$/),
    });
  });

  test('rejects a wrong API key', async () => {
    const { gateway, order } = await createFixture({
      PAYMENT_API_KEY: 'wrong',
    });
    await expect(gateway.createPaymentPage(order)).rejects.toThrow(
      'status=401 code=IR_01',
    );
  });
});

describe('findPayment', () => {
  test.each([
    ['succeeded', 'succeeded'],
    ['failed', 'failed cancelled cancelled_post_capture expired'],
    [
      'awaiting_customer',
      'requires_payment_method requires_confirmation requires_customer_action',
    ],
    [
      'processing',
      'processing requires_merchant_action requires_capture conflicted review',
    ],
    [
      'processing',
      'partially_captured partially_captured_and_capturable partially_captured_and_processing',
    ],
    [
      'processing',
      'partially_authorized_and_requires_capture future_status constructor',
    ],
  ])('gives state=%s for %s', async (expectedState, statuses) => {
    const { gateway } = await createStubFixture(({ path }) => ({
      json: { status: path.split('/').at(-1), currency: 'RUB' },
    }));
    for (const status of statuses.split(' ')) {
      expect(await gateway.findPayment(status)).toMatchObject({
        state: expectedState,
        receivedMinorUnits: 0,
      });
    }
  });

  test('reports the received amount, not the ordered amount', async () => {
    const { server, gateway, order } = await createFixture();
    await gateway.createPaymentPage(order);
    await server.completePayment(order.reference, 'succeeded', {
      receivedMinorUnits: 1_00,
    });
    expect(
      (await gateway.findPayment(order.reference)).receivedMinorUnits,
    ).toBe(1_00);
  });

  test('resolves to null for an unknown reference', async () => {
    const { gateway, order } = await createFixture();
    expect(await gateway.findPayment(order.reference)).toBeNull();
  });

  test.each([
    'Not Found',
    {
      error: {
        code: 'HE_02',
        message: 'Customer does not exist in our records',
      },
    },
  ])('rejects a 404 with the body %j', async json => {
    const { gateway, order } = await createStubFixture(() => ({
      status: 404,
      json,
    }));
    await expect(gateway.findPayment(order.reference)).rejects.toThrow(
      IntegrationError,
    );
    await expect(gateway.deleteSavedCard('pm_1')).rejects.toThrow(
      IntegrationError,
    );
  });
});

describe('saved cards', () => {
  test('a repeated reference returns the first result', async () => {
    const { server, gateway, order } = await createFixture();
    const cardToken = await saveCard({ gateway, order });
    const payment = await gateway.chargeSavedCard(order, cardToken);
    expect(payment).toMatchObject({
      state: 'succeeded',
      receivedMinorUnits: 350_00,
      cardLastDigits: '4242',
    });
    expect(server.payments.get(order.reference).isOffSession).toBe(true);
    server.savedCards.get(cardToken).outcome = 'failed';
    expect(await gateway.chargeSavedCard(order, cardToken)).toEqual(payment);
    expect(
      (
        await gateway.chargeSavedCard(
          { ...order, reference: 'pay_2' },
          cardToken,
        )
      ).state,
    ).toBe('failed');
  });

  test.each([
    ['4242 4242 4242 4242', 'succeeded'],
    ['4000 0000 0000 0341', 'failed'],
  ])(
    'after a restart of the fake, card %s gives state=%s',
    async (cardNumber, expectedState) => {
      const cardToken = await saveCard(await createFixture(), cardNumber);
      const { gateway, order } = await createFixture();
      expect((await gateway.chargeSavedCard(order, cardToken)).state).toBe(
        expectedState,
      );
    },
  );

  test("refuses another customer's card", async () => {
    const { gateway, order } = await createFixture();
    const cardToken = await saveCard({ gateway, order });
    await expect(
      gateway.chargeSavedCard({ ...order, customerId: 'other' }, cardToken),
    ).rejects.toThrow('status=400');
  });

  test('deletion is idempotent and prevents further charges', async () => {
    const { gateway, order } = await createFixture();
    const cardToken = await saveCard({ gateway, order });
    await gateway.deleteSavedCard(cardToken);
    await gateway.deleteSavedCard(cardToken);
    expect(await gateway.chargeSavedCard(order, cardToken)).toMatchObject({
      state: 'failed',
      receivedMinorUnits: 0,
    });
  });

  test('deletion rejects when the gateway keeps the card', async () => {
    const { gateway } = await createStubFixture(() => ({
      json: { deleted: false },
    }));
    await expect(gateway.deleteSavedCard('pm_1')).rejects.toThrow('deleted');
  });
});

describe('verifyWebhook', () => {
  function createHeaders(body, key) {
    return {
      'x-webhook-signature-512': createHmac('sha512', key)
        .update(body)
        .digest('hex'),
    };
  }

  test('accepts every delivery, and a late failure leaves the payment succeeded', async () => {
    const { server, gateway, order } = await createFixture();
    const { reference } = order;
    const receiver = await startStubServer(() => ({}));
    server.webhookUrl = receiver.url;
    await gateway.createPaymentPage(order);
    await server.completePayment(reference, 'succeeded', { webhookCount: 3 });
    await server.completePayment(reference, 'failed');
    await server.sendWebhook(reference, 'failed');
    expect(
      receiver.requests.map(({ body, headers }) =>
        gateway.verifyWebhook(Buffer.from(body), headers),
      ),
    ).toEqual(Array(5).fill({ reference }));
    expect((await gateway.findPayment(reference)).state).toBe('succeeded');
  });

  test('refuses a missing, malformed or mismatched signature', async () => {
    const { gateway, config } = await createFixture();
    for (const headers of [
      {},
      { 'x-webhook-signature-512': '' },
      { 'x-webhook-signature-512': 'é'.repeat(128) },
      createHeaders('{}', 'wrong-key'),
      createHeaders('{ }', config.PAYMENT_WEBHOOK_KEY),
    ]) {
      expect(gateway.verifyWebhook(Buffer.from('{}'), headers)).toBeNull();
    }
  });

  test.each([
    '{"content":{"type":"refund_details","object":{"payment_id":"pay_1"}}}',
    'not JSON',
  ])('gives no reference for %s', async body => {
    const { gateway, config } = await createFixture();
    expect(
      gateway.verifyWebhook(
        Buffer.from(body),
        createHeaders(body, config.PAYMENT_WEBHOOK_KEY),
      ),
    ).toEqual({ reference: null });
  });
});

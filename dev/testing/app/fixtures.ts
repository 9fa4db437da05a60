// Responses in wire form: amounts are decimal numbers.

function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const SERVER_TIME = '2025-03-04T09:12:00.000Z';
export const USER_ID = createId(1);
export const OTHER_USER_ID = createId(2);
export const CONTRACT_ID = createId(3);
export const OTHER_CONTRACT_ID = createId(4);
export const PAYMENT_ID = createId(5);

export function createPage(items: object[] = []) {
  return { items, nextCursor: null };
}

export function createContract(overrides = {}) {
  return {
    id: CONTRACT_ID,
    number: '0012345',
    address: '12 Garden Street, flat 45',
    role: 'owner',
    balance: -350,
    currency: 'RUB',
    autopayId: null,
    timeZone: 'Europe/Moscow',
    utcOffsetMinutes: 180,
    synchronizedAt: '2025-03-04T06:00:00.000Z',
    ...overrides,
  };
}

export function createBilling(overrides = {}) {
  return {
    holderName: 'Anna Petrova',
    nextChargeDate: '2025-04-01',
    monthlyFee: 900,
    creditingAmount: 0,
    autopayStatus: 'off',
    ...overrides,
  };
}

export function createPayment(overrides = {}) {
  return {
    id: PAYMENT_ID,
    contractId: CONTRACT_ID,
    amount: 350,
    currency: 'RUB',
    status: 'pending',
    failureReason: null,
    source: 'manual',
    gatewayRef: 'pay_1',
    paymentUrl: 'https://pay.domivo.test/1',
    cardMask: null,
    isCredited: false,
    createdAt: SERVER_TIME,
    ...overrides,
  };
}

export function createAutopay(overrides = {}) {
  return {
    id: null,
    contractId: CONTRACT_ID,
    enabled: false,
    status: 'off',
    threshold: 100,
    topUp: 900,
    cardMask: null,
    lastAttempt: null,
    ...overrides,
  };
}

export function createCharge(overrides = {}) {
  return {
    id: '881',
    contractId: CONTRACT_ID,
    serviceId: null,
    serviceKind: null,
    amount: -350,
    type: 'payment',
    postedAt: SERVER_TIME,
    note: 'Card payment',
    ...overrides,
  };
}

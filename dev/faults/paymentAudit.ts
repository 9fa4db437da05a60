import type { FaultEnvironment, ScenarioReport } from './Scenario';

function countDuplicates(keys: unknown[]): number {
  return keys.length - new Set(keys).size;
}

function countAbsent(keys: string[], otherKeys: string[]): number {
  const otherKeySet = new Set(otherKeys);
  return keys.filter(key => !otherKeySet.has(key)).length;
}

/** Compares the gateway's charges, billing's ledger and the server's rows. */
export async function auditPayments({
  fakes,
  pool,
}: FaultEnvironment): Promise<ScenarioReport> {
  const { store } = fakes.billing;
  const { rows: payments } = await pool.query(`
    select payments.*, billing_account_id,
      exists (select from notifications where ref_id = payments.id::text) as is_notified
    from payments join contracts on contracts.id = contract_id`);
  const { rows: contracts } = await pool.query('select * from contracts');
  const paymentsByReference = new Map(
    payments.map(payment => [payment.gateway_ref, payment]),
  );
  const attempts = payments.filter(payment => payment.source === 'autopay');
  const charges = [...fakes.payment.payments.values()].filter(
    charge => charge.status === 'succeeded',
  );
  const chargeKeys = charges.map(({ reference, amountMinorUnits }) => {
    const payment = paymentsByReference.get(reference);
    return `${payment?.id} ${payment?.billing_account_id} ${amountMinorUnits}`;
  });
  const creditKeys = store
    .listAccounts()
    .flatMap(account => account.entries)
    .map(
      entry =>
        `${entry.correlationId} ${entry.accountId} ${-entry.amountMinorUnits}`,
    );

  return {
    figures: {
      paymentCount: payments.length,
      autopayAttemptCount: attempts.length,
      chargeCount: charges.length,
      creditCount: creditKeys.length,
    },
    violations: {
      lostPaymentCount: countAbsent(chargeKeys, creditKeys),
      unpaidCreditCount: countAbsent(creditKeys, chargeKeys),
      duplicateChargeCount: countDuplicates(
        charges.map(
          charge => `${charge.customerId} ${charge.amountMinorUnits}`,
        ),
      ),
      duplicateCreditCount: countDuplicates(creditKeys),
      wrongStatusCount: payments.filter(
        payment =>
          (payment.status === 'succeeded') !==
          (fakes.payment.payments.get(payment.gateway_ref)?.status ===
            'succeeded'),
      ).length,
      wrongBalanceCount: contracts.filter(
        contract =>
          Number(contract.balance) !==
          store.getAccount(contract.billing_account_id).balanceMinorUnits,
      ).length,
      lostAutopayCount: countAbsent(
        contracts.map(contract => contract.id),
        attempts
          .filter(attempt => attempt.is_notified)
          .map(attempt => attempt.contract_id),
      ),
      duplicateAutopayCount: countDuplicates(
        attempts.map(attempt => attempt.contract_id),
      ),
    },
  };
}

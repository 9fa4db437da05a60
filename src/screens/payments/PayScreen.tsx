import {
  createAmountField,
  hasPermission,
  PAYMENT_AMOUNT_RANGE,
} from '@domivo/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DetailRow } from '../../components/DetailRow';
import { AmountField } from '../../components/form/AmountField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useBalance } from '../../hooks/useBalance';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useCreatePaymentMutation } from '../../services/endpoints/paymentsApi';
import { AmountPresets } from './AmountPresets';
import { useIsAutopaySetup } from './useIsAutopaySetup';
import { useOpenPaymentPage } from './useOpenPaymentPage';

export function PayScreen({
  navigation,
  route,
}: RootScreenProps<'Pay'>): ReactNode {
  const { t } = useTranslation();
  const { browser } = useRuntime().platform;
  const { billing, query } = useAccount();
  const { id: contractId, number, currency, role } = useContract();
  const { balance, creditingAmount, suggestion } = useBalance();
  const { formatAmount, formatAmountInput } = useFormatter();
  const isAutopaySetup = useIsAutopaySetup();
  const openPaymentPage = useOpenPaymentPage();
  const createPayment = useIdempotentMutation(useCreatePaymentMutation()[0]);
  const canSaveCard = hasPermission(role, 'autopay');

  const schema = useMemo(
    () =>
      z.object({
        amount: createAmountField(currency, PAYMENT_AMOUNT_RANGE),
        saveCard: z.boolean(),
      }),
    [currency],
  );
  const defaultAmount =
    route.params?.amountMinorUnits ?? suggestion?.amountMinorUnits;
  const form = useDraftForm({
    draftKey: `pay/${contractId}`,
    schema,
    defaultValues: {
      amount: defaultAmount ? formatAmountInput(defaultAmount) : '',
      saveCard: false,
    },
  });
  const validAmount = form.parsedValues?.amount;

  const submitPayment = form.createSubmitHandler(
    async ({ amount, saveCard }) => {
      const payment = await createPayment({
        contractId,
        amount,
        saveCard: canSaveCard && saveCard,
        returnUri: browser.paymentReturnUri,
      });
      if (!navigation.isFocused()) {
        // The user went back during the request; the unpaid payment expires.
        return;
      }
      form.clearDraft();
      navigation.replace('PaymentResult', { paymentId: payment.id });
      if (payment.paymentUrl) {
        await openPaymentPage(payment.paymentUrl);
      }
    },
  );

  return (
    <Screen
      title={t('pay.title')}
      subtitle={t('pay.subtitle')}
      footer={
        <SubmitButton
          form={form}
          label={
            validAmount
              ? t('pay.submitAmount', { amount: formatAmount(validAmount) })
              : t('pay.submit')
          }
          isDisabled={!validAmount}
          onPress={submitPayment}
        />
      }
    >
      <StaleNotice queries={[query]} />
      {creditingAmount > 0 && (
        <Notice
          tone="warning"
          title={t('pay.creditingTitle', {
            amount: formatAmount(creditingAmount),
          })}
          message={t('pay.creditingMessage')}
        />
      )}
      <SectionCard>
        <AmountField
          control={form.control}
          name="amount"
          label={t('common.amount')}
          range={PAYMENT_AMOUNT_RANGE}
          isLarge
        />
        {suggestion?.clampedTo &&
          validAmount === suggestion.amountMinorUnits && (
            <Notice
              message={t(`pay.clampedTo.${suggestion.clampedTo}`, {
                amount: formatAmount(validAmount, { isCompact: true }),
              })}
            />
          )}
        <AmountPresets
          onSelect={amount =>
            form.setValue('amount', formatAmountInput(amount), {
              shouldValidate: true,
            })
          }
        />
      </SectionCard>
      {canSaveCard && (
        <SectionCard>
          <SwitchField
            control={form.control}
            name="saveCard"
            label={t('pay.saveCard')}
            description={t('pay.saveCardConsent')}
          />
          {isAutopaySetup && !form.values.saveCard && (
            <Notice message={t('pay.saveCardRequired')} />
          )}
        </SectionCard>
      )}
      <SectionCard>
        <Column>
          <DetailRow label={t('common.contract')} value={number} />
          <DetailRow
            label={t('common.balance')}
            value={formatAmount(balance)}
          />
          {billing && (
            <DetailRow
              label={t('common.monthlyFee')}
              value={formatAmount(billing.monthlyFee)}
            />
          )}
        </Column>
      </SectionCard>
    </Screen>
  );
}

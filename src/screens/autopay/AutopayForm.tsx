import {
  type Autopay,
  AUTOPAY_THRESHOLD_RANGE,
  createAmountField,
  PAYMENT_AMOUNT_RANGE,
} from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { AmountField } from '../../components/form/AmountField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useBalance } from '../../hooks/useBalance';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAutopayMutation } from '../../services/endpoints/autopayApi';
import type { QueryResult } from '../../services/queryResult';
import { LastAttemptCard } from './LastAttemptCard';
import { SavedCard } from './SavedCard';

interface AutopayFormProps {
  autopay: Autopay;
  query: QueryResult;
}

export function AutopayForm({ autopay, query }: AutopayFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: contractId, currency } = useContract();
  const { balance, creditingAmount } = useBalance();
  const { formatAmount, formatAmountInput } = useFormatter();
  const [saveAutopay] = useSaveAutopayMutation();

  const schema = useMemo(
    () =>
      z.object({
        enabled: z.boolean(),
        threshold: createAmountField(currency, AUTOPAY_THRESHOLD_RANGE),
        topUp: createAmountField(currency, PAYMENT_AMOUNT_RANGE),
      }),
    [currency],
  );
  const form = useDraftForm({
    draftKey: `autopay/${contractId}`,
    schema,
    defaultValues: {
      enabled: autopay.enabled,
      threshold: formatAmountInput(autopay.threshold),
      topUp: formatAmountInput(autopay.topUp),
    },
  });
  const isPaused = autopay.status === 'paused';
  const isCardRequired = form.values.enabled && autopay.cardMask === null;
  const editedSettings = form.hasDraft ? form.parsedValues : undefined;
  const isTopUpDue =
    !isCardRequired &&
    editedSettings?.enabled &&
    balance + creditingAmount < editedSettings.threshold;
  const saveLabel = t(
    isPaused && !form.values.enabled ? 'autopay.keepOff' : 'common.save',
  );

  const submitSettings = form.createSubmitHandler(async settings => {
    if (isCardRequired) {
      navigation.navigate('Pay');
      return;
    }
    await saveAutopay({ ...settings, contractId }).unwrap();
    form.clearDraft();
    showToast(
      'success',
      t(settings.enabled ? 'autopay.savedOn' : 'autopay.savedOff'),
    );
  });

  const footer = (
    <>
      {form.hasDraft && (
        <Row>
          <Column isFlexible>
            <AppText color="muted">{t('autopay.unsaved')}</AppText>
          </Column>
          <Button
            label={t('autopay.discard')}
            variant="text"
            isSmall
            onPress={form.discardChanges}
          />
        </Row>
      )}
      <SubmitButton
        form={form}
        label={isCardRequired ? t('autopay.addCard') : saveLabel}
        isDisabled={!form.parsedValues || !(form.hasDraft || isPaused)}
        onPress={submitSettings}
      />
    </>
  );

  return (
    <Screen
      title={t('autopay.title')}
      subtitle={t('autopay.subtitle')}
      footer={footer}
    >
      <StaleNotice queries={[query]} />
      {isPaused && (
        <Notice
          tone="warning"
          title={t('autopay.pausedTitle')}
          message={t('autopay.pausedMessage')}
        />
      )}
      <SectionCard>
        <SwitchField
          control={form.control}
          name="enabled"
          label={t('autopay.switch')}
          description={t('autopay.switchDescription')}
        />
        {isCardRequired && <Notice message={t('autopay.cardRequired')} />}
        {isTopUpDue && (
          <Notice
            tone="warning"
            message={t('autopay.belowThreshold', {
              threshold: formatAmount(editedSettings.threshold),
              topUp: formatAmount(editedSettings.topUp),
            })}
          />
        )}
        <Divider />
        <AmountField
          control={form.control}
          name="threshold"
          label={t('autopay.threshold')}
          range={AUTOPAY_THRESHOLD_RANGE}
        />
        <AmountField
          control={form.control}
          name="topUp"
          label={t('autopay.topUp')}
          range={PAYMENT_AMOUNT_RANGE}
        />
      </SectionCard>
      <SavedCard cardMask={autopay.cardMask} />
      {autopay.lastAttempt && <LastAttemptCard attempt={autopay.lastAttempt} />}
    </Screen>
  );
}

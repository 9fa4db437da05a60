import { createMeterValueField, type MeterHistory } from '@domivo/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/dialog/ConfirmDialog';
import { Divider } from '../../components/Divider';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { toApiError } from '../../services/apiError';
import { useSubmitReadingMutation } from '../../services/endpoints/metersApi';
import type { QueryResult } from '../../services/queryResult';
import { ConsumptionCard } from './ConsumptionCard';
import { useMeterDisplay } from './useMeterDisplay';

interface ReadingFormProps {
  meter: MeterHistory;
  query: QueryResult;
  /** Whether the form replaces the last reading instead of adding one. */
  isCorrection: boolean;
  onModeChange(isCorrection: boolean): void;
}

export function ReadingForm({
  meter,
  query,
  isCorrection,
  onModeChange,
}: ReadingFormProps): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const { formatDateTime, formatMeterValue } = useFormatter();
  const { name, unit, formatQuantity } = useMeterDisplay(meter.kind);
  const submitReading = useIdempotentMutation(useSubmitReadingMutation()[0]);
  const [isJumpDialogVisible, setIsJumpDialogVisible] = useState(false);

  const { lastReading } = meter;
  const correctedReadingId = isCorrection ? lastReading.id : undefined;
  const previousValue = isCorrection
    ? (lastReading.previousValue ?? 0)
    : lastReading.value;
  const form = useDraftForm({
    draftKey: `meter/${meter.id}/${correctedReadingId ?? 'new'}`,
    schema: useMemo(
      () => z.object({ value: createMeterValueField(previousValue) }),
      [previousValue],
    ),
    defaultValues: {
      value: isCorrection ? formatMeterValue(lastReading.value) : '',
    },
  });
  const typedValue = form.parsedValues?.value ?? previousValue;
  const consumption = formatQuantity(typedValue - previousValue);

  const createSubmitHandler = (isJumpConfirmed: boolean): (() => void) =>
    form.createSubmitHandler(async ({ value }) => {
      Keyboard.dismiss();
      try {
        await submitReading({
          meterId: meter.id,
          contractId,
          value,
          isJumpConfirmed,
          correctedReadingId,
        });
      } catch (error) {
        if (toApiError(error).code !== 'reading_jump_unconfirmed') {
          throw error;
        }
        setIsJumpDialogVisible(true);
        return;
      }
      form.discardChanges();
      onModeChange(false);
      showToast(
        'success',
        t(isCorrection ? 'meters.corrected' : 'meters.sent'),
      );
    });

  return (
    <Screen
      title={name}
      subtitle={t('meters.serial', { serial: meter.serial })}
      footer={
        <SubmitButton
          form={form}
          label={t(isCorrection ? 'meters.saveCorrection' : 'meters.send')}
          onPress={createSubmitHandler(false)}
        />
      }
    >
      <StaleNotice queries={[query]} />
      <SectionCard>
        <Column gap="xs">
          <AppText color="muted">{t('meters.lastReading')}</AppText>
          <AppText variant="display">
            {formatQuantity(lastReading.value)}
          </AppText>
          <Row>
            <Column isFlexible>
              <AppText color="muted">
                {formatDateTime(lastReading.takenAt)}
              </AppText>
            </Column>
            {meter.isLastReadingCorrectable && (
              <Button
                label={t(isCorrection ? 'common.cancel' : 'meters.correct')}
                variant="secondary"
                isSmall
                onPress={() => {
                  form.clearDraft();
                  onModeChange(!isCorrection);
                }}
              />
            )}
          </Row>
        </Column>
        <Divider />
        <TextField
          control={form.control}
          name="value"
          label={t(
            isCorrection ? 'meters.correctedReading' : 'meters.newReading',
          )}
          hint={
            form.parsedValues
              ? t('meters.consumptionHint', { consumption })
              : t('meters.hint')
          }
          errorValues={{ minimum: formatQuantity(previousValue) }}
          suffix={unit}
          isLarge
          autoFocus={isCorrection}
          inputMode="decimal"
          returnKeyType="done"
          autoComplete="off"
        />
      </SectionCard>
      <ConsumptionCard meter={meter} />
      <ConfirmDialog
        isVisible={isJumpDialogVisible}
        title={t('meters.jumpTitle', { value: formatQuantity(typedValue) })}
        message={t('meters.jumpMessage', { consumption })}
        confirmLabel={t('meters.jumpConfirm')}
        confirmVariant="primary"
        onConfirm={createSubmitHandler(true)}
        onClose={() => setIsJumpDialogVisible(false)}
      />
    </Screen>
  );
}

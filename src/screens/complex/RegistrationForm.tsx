import { registrationSchema, type ResidentComplex } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { useRegisterMembershipMutation } from '../../services/endpoints/complexApi';
import type { QueryResult } from '../../services/queryResult';

const formSchema = registrationSchema.omit({ contractId: true });

interface RegistrationFormProps {
  query: QueryResult;
  complex: ResidentComplex;
  /** The flat of a pending membership, which then needs only a code. */
  pendingFlat: string | undefined;
}

export function RegistrationForm({
  query,
  complex,
  pendingFlat,
}: RegistrationFormProps): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const registerMembership = useIdempotentMutation(
    useRegisterMembershipMutation()[0],
  );
  const form = useDraftForm({
    draftKey: `complexRegistration/${contractId}`,
    schema: formSchema,
    defaultValues: { flat: pendingFlat ?? '', code: '' },
    secretFields: ['code'],
    errorFields: { invalid_code: 'code' },
  });
  const isPending = pendingFlat !== undefined;
  const hasCode = Boolean(form.values.code?.trim());
  const step = isPending ? 'codeStep' : 'flatStep';

  const submitRegistration = form.createSubmitHandler(async values => {
    await registerMembership({ ...values, contractId });
    form.clearDraft();
    if (values.code) {
      showToast('success', t('complex.registration.confirmed'));
    }
  });

  return (
    <Screen
      title={t('complex.title')}
      subtitle={`${complex.name}, ${complex.buildingAddress}`}
      footer={
        <SubmitButton
          form={form}
          label={t(
            hasCode || isPending
              ? 'complex.registration.confirm'
              : 'complex.registration.submitWithoutCode',
          )}
          isDisabled={isPending && !hasCode}
          onPress={submitRegistration}
        />
      }
    >
      <StaleNotice queries={[query]} />
      {isPending && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={t('complex.registration.pendingTitle')}
          message={t('complex.registration.pendingMessage', {
            flat: pendingFlat,
          })}
        />
      )}
      <SectionCard title={t(`complex.registration.${step}.title`)}>
        <AppText color="muted">
          {t(`complex.registration.${step}.instruction`)}
        </AppText>
        {!isPending && (
          <TextField
            control={form.control}
            name="flat"
            label={t('complex.registration.flat')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
        <TextField
          control={form.control}
          name="code"
          label={t('complex.registration.code')}
          hint={isPending ? undefined : t('complex.registration.codeHint')}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
      </SectionCard>
    </Screen>
  );
}

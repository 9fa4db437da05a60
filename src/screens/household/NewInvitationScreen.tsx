import {
  INVITATION_TTL_DAYS,
  invitationRequestSchema,
  INVITED_ROLES,
} from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateInvitationMutation } from '../../services/endpoints/householdApi';

const formSchema = invitationRequestSchema
  .pick({ phone: true, name: true, role: true })
  .required()
  .extend({ hasEndDate: z.boolean(), endDate: z.string() });

export function NewInvitationScreen({
  navigation,
}: RootScreenProps<'NewInvitation'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const currentDate = useFormatter().getCurrentDate();
  const createInvitation = useIdempotentMutation(
    useCreateInvitationMutation()[0],
  );
  const form = useDraftForm({
    draftKey: `invitation/${contractId}`,
    schema: formSchema.refine(
      ({ hasEndDate, endDate }) => !hasEndDate || endDate >= currentDate,
      { path: ['endDate'], message: 'date_before_today' },
    ),
    defaultValues: {
      phone: '',
      name: '',
      role: 'member',
      hasEndDate: false,
      endDate: currentDate,
    },
  });
  const { control } = form;

  const submitForm = form.createSubmitHandler(
    async ({ hasEndDate, endDate, ...fields }) => {
      await createInvitation({
        ...fields,
        contractId,
        endDate: hasEndDate ? endDate : null,
      });
      form.clearDraft();
      showToast('success', t('household.invite.done'));
      navigation.popTo('Household');
    },
  );

  return (
    <Screen
      title={t('household.invite.title')}
      subtitle={address}
      footer={
        <SubmitButton
          form={form}
          label={t('household.invite.submit')}
          onPress={submitForm}
        />
      }
    >
      <SectionCard>
        <TextField
          control={control}
          name="phone"
          label={t('household.invite.phone')}
          hint={t('household.invite.phoneHint', {
            dayCount: INVITATION_TTL_DAYS,
          })}
          inputMode="tel"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="name"
          label={t('household.invite.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <SelectField
          control={control}
          name="role"
          label={t('household.invite.role')}
          options={INVITED_ROLES.map(value => ({
            value,
            label: t(`profile.roles.${value}`),
            description: t(`household.roleDescriptions.${value}`),
          }))}
        />
        <SwitchField
          control={control}
          name="hasEndDate"
          label={t('household.invite.hasEndDate')}
          description={t('household.invite.hasEndDateDescription')}
        />
        {form.values.hasEndDate && (
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            minimum={currentDate}
            label={t('household.invite.endDate')}
            hint={t('household.invite.endDateHint')}
          />
        )}
      </SectionCard>
    </Screen>
  );
}

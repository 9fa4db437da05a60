import { PASS_KINDS } from '@domivo/domain';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useContract } from '../../hooks/useAccount';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreatePassMutation } from '../../services/endpoints/passesApi';
import { usePassForm } from './usePassForm';

export function NewPassScreen({
  navigation,
}: RootScreenProps<'NewPass'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const createPass = useIdempotentMutation(useCreatePassMutation()[0]);
  const form = usePassForm();
  const scrollViewRef = useRef<ScrollView>(null);
  const { control } = form;
  const { kind } = form.values;

  const submitForm = form.createSubmitHandler(async terms => {
    const pass = await createPass({ ...terms, contractId });
    form.clearDraft();
    navigation.replace('PassDetail', { pass });
  });

  function handleSubmit(): void {
    // An invalid text field scrolls into view by taking the focus, which the
    // date fields at the end of the form cannot do.
    if (!form.parsedValues) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
    void submitForm();
  }

  return (
    <Screen
      title={t('passes.new')}
      subtitle={address}
      scrollViewRef={scrollViewRef}
      footer={
        <SubmitButton
          form={form}
          label={t('passes.create')}
          onPress={handleSubmit}
        />
      }
    >
      <UnderlineTabs
        label={t('passes.kind')}
        tabs={PASS_KINDS.map(value => ({
          value,
          label: t(`passes.kinds.${value}`),
        }))}
        selectedValue={kind}
        onSelect={value => form.setValue('kind', value)}
      />
      <SectionCard>
        <TextField
          control={control}
          name="plate"
          label={t('passes.plate')}
          hint={t(`passes.plateHints.${kind}`)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="guestName"
          label={t(`passes.nameLabels.${kind}`)}
          autoCapitalize="words"
          autoComplete="off"
        />
        <DateTimeField
          control={control}
          name="validFrom"
          mode="datetime"
          label={t('passes.validFrom')}
        />
        {kind === 'temporary' && (
          <DateTimeField
            control={control}
            name="validTo"
            mode="datetime"
            label={t('passes.validTo')}
            hint={t('passes.validToHint')}
          />
        )}
      </SectionCard>
    </Screen>
  );
}

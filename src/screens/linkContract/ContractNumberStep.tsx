import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { LinkStep } from './LinkStep';
import type { ContractNumberForm } from './useContractNumberForm';

interface ContractNumberStepProps {
  isFirstContract: boolean;
  form: ContractNumberForm;
  onSubmit(): void;
}

export function ContractNumberStep({
  isFirstContract,
  form,
  onSubmit,
}: ContractNumberStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkStep
      stepNumber={1}
      isFirstContract={isFirstContract}
      instruction={t('linkContract.numberInstruction')}
      footer={
        <SubmitButton
          form={form}
          label={t('linkContract.sendCode')}
          onPress={onSubmit}
        />
      }
    >
      <TextField
        control={form.control}
        name="contractNumber"
        label={t('linkContract.numberLabel')}
        hint={t('linkContract.numberHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={onSubmit}
      />
    </LinkStep>
  );
}

import { linkConfirmationSchema } from '@domivo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { showToast } from '../../components/ToastHost';
import { useAccount } from '../../hooks/useAccount';
import { useCountdown } from '../../hooks/useCountdown';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSelectContract } from '../../hooks/useSelectContract';
import { useLinkContractMutation } from '../../services/endpoints/contractsApi';
import { formatDuration } from '../../utils/formatter';
import { LinkStep } from './LinkStep';
import type { SentCode } from './useLinkCode';

const codeFormSchema = linkConfirmationSchema.pick({ code: true });

interface CodeStepProps {
  isFirstContract: boolean;
  sentCode: SentCode;
  isResending: boolean;
  onResend(): Promise<void>;
  onChangeNumber(): void;
  onLinked(): void;
}

export function CodeStep({
  isFirstContract,
  sentCode,
  isResending,
  onResend,
  onChangeNumber,
  onLinked,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const getErrorMessage = useErrorMessage();
  const selectContract = useSelectContract();
  const [linkContract, { isSuccess: isLinked }] = useLinkContractMutation();
  const { contractNumber, resendAt } = sentCode;
  const resendSeconds = useCountdown(resendAt);
  const form = useDraftForm({
    draftKey: 'linkContract/code',
    schema: codeFormSchema,
    defaultValues: { code: '' },
    secretFields: ['code'],
    errorFields: { invalid_code: 'code' },
  });

  const submitCode = form.createSubmitHandler(async ({ code }) => {
    const { contractId } = await linkContract({
      contractNumber,
      code,
    }).unwrap();
    onLinked();
    selectContract(contractId);
    showToast('success', t('linkContract.linked'));
    if (account.contract) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  });

  async function resendCode(): Promise<void> {
    try {
      await onResend();
      form.discardChanges();
      showToast('success', t('linkContract.resent'));
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  }

  if (isLinked && isFirstContract) {
    // Home replaces this screen once the account has been read again.
    return (
      <Screen hasBackButton={false}>
        <QueryState query={{ ...account.query, currentData: undefined }} />
      </Screen>
    );
  }

  return (
    <LinkStep
      stepNumber={2}
      isFirstContract={isFirstContract}
      instruction={t('linkContract.codeInstruction', { contractNumber })}
      footer={
        <SubmitButton
          form={form}
          label={t('linkContract.confirm')}
          onPress={submitCode}
        />
      }
    >
      <TextField
        control={form.control}
        name="code"
        label={t('linkContract.codeLabel')}
        isLarge
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submitCode}
      />
      <Column gap="xs">
        <Button
          label={
            resendSeconds > 0
              ? t('linkContract.resendIn', {
                  time: formatDuration(resendSeconds),
                })
              : t('linkContract.resend')
          }
          variant="secondary"
          isSmall
          isDisabled={resendSeconds > 0}
          isLoading={isResending}
          onPress={resendCode}
        />
        <Button
          label={t('linkContract.changeNumber')}
          variant="text"
          isSmall
          onPress={onChangeNumber}
        />
      </Column>
    </LinkStep>
  );
}

import { type ReactNode, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { CodeStep } from './CodeStep';
import { ContractNumberStep } from './ContractNumberStep';
import { useContractNumberForm } from './useContractNumberForm';
import { useLinkCode } from './useLinkCode';

export function LinkContractScreen({
  route,
}: RootScreenProps<'LinkContract' | 'LinkFirstContract'>): ReactNode {
  const isFirstContract = route.name === 'LinkFirstContract';
  const numberForm = useContractNumberForm();
  const { sentCode, sendCode, isSending } = useLinkCode();
  const [step, setStep] = useState<'number' | 'code'>('number');

  const submitNumber = numberForm.createSubmitHandler(
    async ({ contractNumber }) => {
      await sendCode(contractNumber);
      setStep('code');
    },
  );

  return step === 'code' && sentCode ? (
    <CodeStep
      isFirstContract={isFirstContract}
      sentCode={sentCode}
      isResending={isSending}
      onResend={() => sendCode(sentCode.contractNumber)}
      onChangeNumber={() => setStep('number')}
      onLinked={numberForm.clearDraft}
    />
  ) : (
    <ContractNumberStep
      isFirstContract={isFirstContract}
      form={numberForm}
      onSubmit={submitNumber}
    />
  );
}

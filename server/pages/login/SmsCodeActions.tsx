import type { VNode } from 'preact';
import { Form } from '../forms/Form';
import { formatCountdown } from '../i18n/durations';
import { useTranslations } from '../i18n/translations';
import { TextButton } from '../layout/TextButton';
import { useCountdown } from './useCountdown';
import type { SentCode, SmsCode } from './useSmsCode';

interface SmsCodeActionsProps {
  smsCode: SmsCode;
  sentCode: SentCode;
  changeRecipientLabel: string;
}

/** The options when a code does not arrive: resend it or change the number. */
export function SmsCodeActions({
  smsCode,
  sentCode,
  changeRecipientLabel,
}: SmsCodeActionsProps): VNode {
  const labels = useTranslations().smsCode;
  const remainingSeconds = useCountdown(sentCode.resendAtMs);
  const canResend = remainingSeconds === 0;

  return (
    <>
      <Form
        fields={{}}
        onSubmit={() => smsCode.sendCode(sentCode.recipient)}
        submitLabel={
          canResend
            ? labels.resend
            : labels.formatResendCountdown(formatCountdown(remainingSeconds))
        }
        buttonVariant="outlined"
        isDisabled={!canResend}
      />
      <TextButton onClick={smsCode.clearRecipient}>
        {changeRecipientLabel}
      </TextButton>
    </>
  );
}

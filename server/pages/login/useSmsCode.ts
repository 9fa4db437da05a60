import { type CodeDelivery, parseSmsCode } from '@domivo/domain';
import { useLayoutEffect, useState } from 'preact/hooks';
import { getRequestFailure } from '../forms/postJson';
import { type Field, useField } from '../forms/useField';

export interface SentCode {
  /** The phone or the contract number that the code was requested for. */
  recipient: string;
  /** Unix milliseconds on the device's clock. */
  resendAtMs: number;
  isResent: boolean;
}

export interface SmsCode {
  field: Field;
  /** Undefined until a code is requested. */
  sentCode: SentCode | undefined;
  sendCode: (recipient: string) => Promise<void>;
  clearRecipient: () => void;
}

/**
 * A refusal within the resend interval means that a valid code was just sent,
 * so it is not a failure. A longer delay is a daily cap.
 */
async function getResendDelaySeconds(
  delivery: Promise<CodeDelivery>,
): Promise<number> {
  try {
    return (await delivery).resendAfterSeconds;
  } catch (error) {
    const { code, retryAfterSeconds } = getRequestFailure(error);
    if (code === 'code_already_sent' && retryAfterSeconds) {
      return retryAfterSeconds;
    }
    throw error;
  }
}

/** Holds the state of a confirmation by SMS: the request and the typed code. */
export function useSmsCode(
  requestCode: (recipient: string) => Promise<CodeDelivery>,
): SmsCode {
  const field = useField(parseSmsCode);
  const [sentCode, setSentCode] = useState<SentCode>();

  useLayoutEffect(
    () => field.inputRef.current?.focus(),
    [field.inputRef, sentCode],
  );

  async function sendCode(recipient: string): Promise<void> {
    const delaySeconds = await getResendDelaySeconds(requestCode(recipient));
    field.setText('');
    setSentCode({
      recipient,
      resendAtMs: Date.now() + delaySeconds * 1000,
      isResent: sentCode !== undefined,
    });
  }

  return {
    field,
    sentCode,
    sendCode,
    clearRecipient: () => setSentCode(undefined),
  };
}

import { useState } from 'react';
import { toApiError } from '../../services/apiError';
import { useSendLinkCodeMutation } from '../../services/endpoints/contractsApi';
import { SMS_CODE_RESEND_SECONDS } from '@domivo/domain';

export interface SentCode {
  contractNumber: string;
  /** When another code can be requested, on the device's clock. */
  resendAt: number;
}

interface LinkCode {
  sentCode: SentCode | null;
  isSending: boolean;
  sendCode(contractNumber: string): Promise<void>;
}

/** A refusal within the resend interval means that a code has just been sent. */
function getResendSeconds(error: unknown): number | undefined {
  const { code, retryAfterSeconds = Infinity } = toApiError(error);
  return code === 'too_many_requests' &&
    retryAfterSeconds <= SMS_CODE_RESEND_SECONDS
    ? retryAfterSeconds
    : undefined;
}

export function useLinkCode(): LinkCode {
  const [sendLinkCode, { isLoading }] = useSendLinkCodeMutation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function sendCode(contractNumber: string): Promise<void> {
    const { data, error } = await sendLinkCode({ contractNumber });
    const resendSeconds = data?.resendAfterSeconds ?? getResendSeconds(error);
    if (resendSeconds === undefined) {
      throw error;
    }
    setSentCode({
      contractNumber,
      resendAt: Date.now() + resendSeconds * 1000,
    });
  }

  return { sentCode, isSending: isLoading, sendCode };
}

import { useState } from 'react';
import { toApiError } from '../../services/apiError';
import { useSendLinkCodeMutation } from '../../services/endpoints/contractsApi';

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

function getResendSeconds(error: unknown): number | undefined {
  const { code, retryAfterSeconds } = toApiError(error);
  return code === 'code_already_sent' ? retryAfterSeconds : undefined;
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

import { useState } from 'react';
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

export function useLinkCode(): LinkCode {
  const [sendLinkCode, { isLoading }] = useSendLinkCodeMutation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function sendCode(contractNumber: string): Promise<void> {
    const delivery = await sendLinkCode({ contractNumber }).unwrap();
    setSentCode({
      contractNumber,
      resendAt: Date.now() + delivery.resendAfterSeconds * 1000,
    });
  }

  return { sentCode, isSending: isLoading, sendCode };
}

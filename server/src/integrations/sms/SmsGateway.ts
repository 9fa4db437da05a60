export interface SmsGateway {
  /**
   * Resolves when the gateway has accepted `text` for the E.164 `phone`, and
   * rejects with an IntegrationError otherwise.
   */
  sendSms(phone: string, text: string): Promise<void>;
}

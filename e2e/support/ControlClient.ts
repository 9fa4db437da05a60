import type { StaffMember } from '../../dev/seed/staff';
import type { Subscriber } from '../../dev/seed/subscribers';

/** The JSON API of the dev control panel. */
export class ControlClient {
  constructor(private readonly controlUrl: string) {}

  createSubscriber(options = {}): Promise<Subscriber> {
    return this.sendRequest('POST', '/subscribers', options);
  }

  createStaff(role: string, resident?: Subscriber): Promise<StaffMember> {
    return this.sendRequest('POST', '/staff', {
      role,
      contractId: resident?.contractId,
    });
  }

  createLostCredit({ contractId }: Subscriber, amount: number) {
    return this.sendRequest('POST', '/lost-credits', { contractId, amount });
  }

  postCharge({ contractId }: Subscriber, amount: number) {
    return this.sendRequest('POST', '/charges', { contractId, amount });
  }

  completePayment(paymentId: string, paymentStatus: string) {
    return this.sendRequest('POST', `/payments/${paymentId}/complete`, {
      paymentStatus,
    });
  }

  ringFlat({ contractId }: Subscriber) {
    return this.sendRequest('POST', '/calls', { contractId });
  }

  async listRelayCommands({ contractId }: Subscriber) {
    return (
      await this.sendRequest('GET', `/relay-commands?contractId=${contractId}`)
    ).items;
  }

  sendChargeReminders({ contractId }: Subscriber) {
    return this.sendRequest('POST', '/charge-reminders', { contractId });
  }

  expireTokens({ contractId }: Subscriber) {
    return this.sendRequest('POST', '/tokens/expire', { contractId });
  }

  seedChannels() {
    return this.sendRequest('POST', '/channels', {});
  }

  setServiceStatus({ contractId }: Subscriber, kind: string, status: string) {
    return this.sendRequest('POST', '/services/status', {
      contractId,
      kind,
      status,
    });
  }

  setFault(system: string, mode: string) {
    return this.sendRequest('PUT', `/faults/${system}`, { mode });
  }

  async clearFaults() {
    const { faults } = await this.sendRequest('GET', '/overview');
    for (const { system } of faults) {
      await this.setFault(system, 'none');
    }
  }

  async getLatestCode({ phone }: Subscriber): Promise<string> {
    const { items } = await this.sendRequest(
      'GET',
      `/sms?${new URLSearchParams({ phone })}`,
    );
    return items[0].text.match(/\b\d{6}\b/)[0];
  }

  private async sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(this.controlUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} failed: ${await response.text()}`);
    }
    return response.json();
  }
}

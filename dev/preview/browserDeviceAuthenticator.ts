import type { DeviceAuthenticator } from '../../src/platform/DeviceAuthenticator';
import { showSystemDialog } from './systemDialog';

export const browserDeviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser({ title, cancel }) {
    const answer = await showSystemDialog(
      title,
      'A phone asks for a face, a fingerprint or its passcode here.',
      ['Recognized', 'Not recognized', cancel],
    );
    if (answer === 'Recognized') {
      return 'authenticated';
    }
    return answer === 'Not recognized' ? 'failed' : 'cancelled';
  },
};

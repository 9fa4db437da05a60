import { APP_LINK_PREFIX } from '@domivo/domain';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { Browser } from '../platform/PlatformServices';
import type { RootStackParamList } from './routes';

export function createLinking(
  browser: Browser,
): LinkingOptions<RootStackParamList> {
  let isInitialUrlConsumed = false;

  return {
    // Only a platform that returns through the app's scheme delivers links.
    enabled: browser.paymentReturnUri.startsWith(APP_LINK_PREFIX),
    prefixes: [APP_LINK_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: { PaymentResult: 'payment-result' },
    },
    // The navigator mounts at each sign-in; the launch link applies once.
    async getInitialURL() {
      const url = isInitialUrlConsumed ? null : await Linking.getInitialURL();
      isInitialUrlConsumed = true;
      return url;
    },
  };
}

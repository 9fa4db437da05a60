import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './src/components/ToastHost';
import { SessionGate } from './src/navigation/SessionGate';
import { UpdateGate } from './src/navigation/UpdateGate';
import type { PlatformServices } from './src/platform/PlatformServices';
import { createRuntime } from './src/runtime/createRuntime';
import { RuntimeContext } from './src/runtime/RuntimeContext';
import { ThemeProvider } from './src/theme/ThemeProvider';

export interface AppProps {
  platform: PlatformServices;
  /** Address of the server, without a trailing slash. */
  apiUrl: string;
}

export function App({ platform, apiUrl }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(platform, apiUrl));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <UpdateGate>
                  <SessionGate />
                </UpdateGate>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

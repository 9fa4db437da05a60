import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { operatorConfig } from './src/config/operatorConfig';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();

function Root() {
  return <App platform={platform} apiUrl={operatorConfig.apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);

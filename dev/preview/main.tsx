import './phoneViewport';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { browserPlatform } from './browserPlatform';
import { API_PATH } from './paths';

// As on a phone, an inactive tab is hidden and cannot take the focus.
enableScreens();

createRoot(document.getElementById('root') as HTMLElement).render(
  <App platform={browserPlatform} apiUrl={window.location.origin + API_PATH} />,
);

import './phoneViewport';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserPlatform } from './browserPlatform';
import { API_PATH } from './paths';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App platform={browserPlatform} apiUrl={window.location.origin + API_PATH} />,
);

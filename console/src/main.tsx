import { Admin, Resource } from 'react-admin';
import { createRoot } from 'react-dom/client';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { BRAND } from './brand';
import { i18nProvider } from './i18n/i18nProvider';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { SignInPage } from './layout/SignInPage';
import { createConsoleTheme } from './layout/themes';
import { RESOURCES } from './resources';

document.title = BRAND.name;

createRoot(document.getElementById('root') as HTMLElement).render(
  <Admin
    disableTelemetry
    requireAuth
    authProvider={authProvider}
    dataProvider={dataProvider}
    i18nProvider={i18nProvider}
    layout={ConsoleLayout}
    loginPage={SignInPage}
    lightTheme={createConsoleTheme('light')}
    darkTheme={createConsoleTheme('dark')}
  >
    {RESOURCES.map(resource => (
      <Resource key={resource.name} {...resource} />
    ))}
  </Admin>,
);

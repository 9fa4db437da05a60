import type { VNode } from 'preact';
import { useEffect } from 'preact/hooks';
import { useTranslations } from '../i18n/translations';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface AppRedirectProps extends StatusMessageProps {
  appUrl: string;
}

/** A navigation cancels the loading of the page even when it is blocked. */
function redirectAfterLoad(url: string): void {
  if (document.readyState === 'complete') {
    location.replace(url);
  } else {
    window.addEventListener('load', () =>
      setTimeout(redirectAfterLoad, 0, url),
    );
  }
}

/**
 * Opens `appUrl` and also offers it as a link, because a browser can block a
 * navigation to a custom scheme that no tap started.
 */
export function AppRedirect({ appUrl, ...message }: AppRedirectProps): VNode {
  const translations = useTranslations();

  useEffect(() => redirectAfterLoad(appUrl), [appUrl]);

  return (
    <>
      <StatusMessage {...message} />
      <a class="button button-filled" href={appUrl}>
        {translations.returnToApp}
      </a>
    </>
  );
}

import { mdiLinkVariantOff } from '@mdi/js';
import type { VNode } from 'preact';
import { useTranslations } from '../i18n/translations';
import { renderPage } from '../layout/renderPage';
import { StatusMessage } from '../layout/StatusMessage';

function InvalidRequestPage(): VNode {
  const message = useTranslations().invalidRequest;
  return <StatusMessage iconPath={mdiLinkVariantOff} {...message} />;
}

renderPage(<InvalidRequestPage />);

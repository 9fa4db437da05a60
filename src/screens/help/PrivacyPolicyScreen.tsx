import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useLanguage } from '../../hooks/useLanguage';
import { useHelpQuery } from './useHelp';

const HEADING_PREFIX = /^#+ */;

export function PrivacyPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useHelpQuery();
  const text = query.currentData?.privacyPolicy.text[language] ?? '';

  return (
    <Screen title={t('help.privacyPolicy')}>
      <QueryState
        query={query}
        hasStaleNotice={false}
        emptyState={{
          isEmpty: text === '',
          icon: 'shield-account-outline',
          title: t('help.unpublishedTitle'),
          message: t('help.noPolicyMessage'),
        }}
      >
        {() => (
          <SectionCard>
            {text.split(/\n\s*/).map((line, index) =>
              HEADING_PREFIX.test(line) ? (
                <SectionTitle
                  key={index}
                  title={line.replace(HEADING_PREFIX, '')}
                />
              ) : (
                <AppText key={index} selectable>
                  {line}
                </AppText>
              ),
            )}
          </SectionCard>
        )}
      </QueryState>
    </Screen>
  );
}

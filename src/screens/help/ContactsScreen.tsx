import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/ContactCard';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useLanguage } from '../../hooks/useLanguage';
import { useHelpQuery } from './useHelp';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useHelpQuery();

  return (
    <Screen title={t('help.contacts')} subtitle={t('help.contactsSubtitle')}>
      <QueryState
        query={query}
        hasStaleNotice={false}
        emptyState={{
          isEmpty: query.currentData?.contacts.length === 0,
          icon: 'phone-outline',
          title: t('help.unpublishedTitle'),
          message: t('help.noContactsMessage'),
        }}
      >
        {({ contacts }) => (
          <Column gap="md">
            {contacts.map(({ id, name, phone, hours }) => (
              <ContactCard
                key={id}
                name={name[language]}
                phone={phone}
                hours={hours[language]}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}

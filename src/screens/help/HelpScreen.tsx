import { TICKET_TOPICS, type TicketTopic } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/form/SearchField';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useLanguage } from '../../hooks/useLanguage';
import { useRefresh } from '../../hooks/useRefresh';
import { FaqCard } from './FaqCard';
import { searchFaq } from './faqSearch';
import { HelpLinks } from './HelpLinks';
import { useHelpQuery } from './useHelp';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useHelpQuery();
  const [searchText, setSearchText] = useState('');
  const [selectedTopic, setSelectedTopic] = useState<TicketTopic>();

  const allEntries = query.currentData?.faqEntries ?? [];
  const topics = TICKET_TOPICS.filter(topic =>
    allEntries.some(entry => entry.topic === topic),
  );
  const isSearching = searchText.trim() !== '';
  const entries = isSearching
    ? searchFaq(allEntries, language, searchText)
    : allEntries.filter(({ topic }) => topic === (selectedTopic ?? topic));

  return (
    <ListScreen
      title={t('help.title')}
      refresh={useRefresh([query])}
      items={entries}
      listFooter={<HelpLinks />}
      renderItem={entry => <FaqCard entry={entry} />}
    >
      <SearchField
        label={t('help.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {!isSearching && topics.length > 1 && (
        <UnderlineTabs<TicketTopic | undefined>
          label={t('support.topic')}
          tabs={[
            { value: undefined, label: t('help.allTopics') },
            ...topics.map(value => ({
              value,
              label: t(`requests.topics.${value}`),
            })),
          ]}
          selectedValue={selectedTopic}
          onSelect={setSelectedTopic}
        />
      )}
      <QueryState
        query={query}
        emptyState={{
          isEmpty: entries.length === 0,
          icon: 'text-search',
          title: t('help.noAnswersTitle'),
          message: t(
            isSearching ? 'help.noMatchesMessage' : 'help.noAnswersMessage',
          ),
        }}
      />
    </ListScreen>
  );
}

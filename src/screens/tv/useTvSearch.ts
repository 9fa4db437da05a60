import {
  type Channel,
  listSearchWords,
  MAX_FIELD_LENGTH,
  type Programme,
} from '@domivo/domain';
import { useMemo } from 'react';
import { useContract } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchProgrammesQuery } from '../../services/endpoints/tvApi';

const DEBOUNCE_MS = 300;
const MIN_PROGRAMME_QUERY_LENGTH = 2;

interface TvSearch {
  channels: Channel[];
  programmes: Programme[];
  isPending: boolean;
  /** The failure of the programme search. Channels are searched offline too. */
  error: unknown;
}

function filterChannels(channels: Channel[], searchText: string): Channel[] {
  const words = searchText.split(' ');
  return channels.filter(({ name, number }) => {
    const joinedName = listSearchWords(name).join('');
    return words.every(
      word => joinedName.includes(word) || word === String(number),
    );
  });
}

/** Returns what matches `text`; for an empty one, every channel. */
export function useTvSearch(
  allChannels: Channel[] | undefined,
  text: string,
): TvSearch {
  const searchText = listSearchWords(text).join(' ').slice(0, MAX_FIELD_LENGTH);
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_MS);

  const query = useSearchProgrammesQuery(
    { contractId: useContract().id, q: debouncedText },
    { skip: debouncedText.length < MIN_PROGRAMME_QUERY_LENGTH },
  );
  const channels = useMemo(
    () =>
      allChannels && searchText
        ? filterChannels(allChannels, searchText)
        : (allChannels ?? []),
    [allChannels, searchText],
  );

  if (searchText.length < MIN_PROGRAMME_QUERY_LENGTH) {
    return { channels, programmes: [], isPending: false, error: undefined };
  }
  return {
    channels,
    programmes: query.currentData?.items ?? [],
    isPending: debouncedText !== searchText || query.isFetching,
    error: query.error,
  };
}

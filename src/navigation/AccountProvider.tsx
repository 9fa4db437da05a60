import type { Home } from '@domivo/domain';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/screen/Screen';
import { SignOutButton } from '../components/SignOutButton';
import { type Account, AccountContext } from '../hooks/useAccount';
import { FormatterContext } from '../hooks/useFormatter';
import { useLanguage } from '../hooks/useLanguage';
import { useGetHomeQuery } from '../services/endpoints/homeApi';
import { useAppSelector } from '../store/hooks';
import { selectContractId } from '../store/userDataSlice';
import { createFormatter } from '../utils/formatter';

function selectAccount(
  home: Home,
  contractId: string | undefined,
): Omit<Account, 'query'> {
  const { user, contracts, inbox, offers } = home;
  const contract =
    contracts.find(({ id }) => id === contractId) ?? home.contract;
  const isLoaded = contract?.id === home.contract?.id;
  const billing = isLoaded ? home.billing : null;
  const outages = isLoaded ? home.outages : [];
  return { user, contracts, contract, billing, outages, inbox, offers };
}

/** Holds the one subscription to GET /home, which every screen reads. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const query = useGetHomeQuery(undefined);
  const contractId = useAppSelector(selectContractId);
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const language = useLanguage();

  const account = useMemo(
    () =>
      query.currentData && {
        ...selectAccount(query.currentData, contractId),
        query,
      },
    [query, contractId],
  );
  const contract = account?.contract ?? null;
  const formatter = useMemo(
    () =>
      contract &&
      createFormatter({
        ...contract,
        language,
        getServerTime: () => Date.now() + clockOffsetMs,
      }),
    [contract, language, clockOffsetMs],
  );

  if (!account) {
    return (
      <Screen hasBackButton={false}>
        <QueryState query={query} />
        {query.isError && <SignOutButton variant="text" />}
      </Screen>
    );
  }
  return (
    <AccountContext value={account}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </AccountContext>
  );
}

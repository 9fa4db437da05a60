import { hasPermission } from '@domivo/domain';
import type { ReactNode } from 'react';
import { Column } from '../../components/Layout';
import { OutageNotices } from '../../components/OutageNotices';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { StaleNotice } from '../../components/StaleNotice';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useBillingRefresh } from '../../hooks/useBillingRefresh';
import { PinnedDoors } from '../access/PinnedDoors';
import { ReceivedInvitations } from '../household/ReceivedInvitations';
import { InboxButton } from '../notifications/InboxButton';
import { OfferCarousel } from '../offers/OfferCarousel';
import { AccessOverview } from './AccessOverview';
import { BalanceCard } from './BalanceCard';
import { ContractSwitcher } from './ContractSwitcher';
import { Greeting } from './Greeting';
import { QuickTiles } from './QuickTiles';

export function HomeScreen(): ReactNode {
  const { query } = useAccount();
  const { role } = useContract();
  const refresh = useBillingRefresh();

  return (
    <Screen
      hasBackButton={false}
      headerAction={<InboxButton />}
      leadingHeaderAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
    >
      <Column gap="md">
        <Greeting />
        <ContractSwitcher />
      </Column>
      <StaleNotice queries={[query]} billingStaleSince={refresh.staleSince} />
      <OutageNotices />
      {query.currentData?.hasInvitations && <ReceivedInvitations />}
      {role === 'access_only' ? <AccessOverview /> : <PinnedDoors />}
      {hasPermission(role, 'billing') && <BalanceCard />}
      <QuickTiles />
      {hasPermission(role, 'offers') && <OfferCarousel />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { StaleNotice } from '../../components/StaleNotice';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useBillingRefresh } from '../../hooks/useBillingRefresh';
import { BalanceCard } from './BalanceCard';
import { ContractSwitcher } from './ContractSwitcher';
import { QuickTiles } from './QuickTiles';
import { hasPermission } from '@domivo/domain';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing, query } = useAccount();
  const { role } = useContract();
  const refresh = useBillingRefresh();
  // A member is not the holder, so the holder's name is not theirs.
  const name = role === 'owner' ? billing?.holderName : null;

  return (
    <Screen
      title={name ? t('home.greetingWithName', { name }) : t('home.greeting')}
      hasBackButton={false}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
    >
      <ContractSwitcher />
      <StaleNotice queries={[query]} billingStaleSince={refresh.staleSince} />
      {hasPermission(role, 'billing') && <BalanceCard />}
      <QuickTiles />
    </Screen>
  );
}

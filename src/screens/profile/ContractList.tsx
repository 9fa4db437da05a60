import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { StatusChip } from '../../components/StatusChip';
import { canLinkContracts, useAccount } from '../../hooks/useAccount';
import { useNavigateInContract } from '../../navigation/ContractNavigationProvider';

/** The user's contracts. A tap opens Home for that contract. */
export function ContractList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateInContract = useNavigateInContract();
  const account = useAccount();
  const { contracts, contract } = account;

  return (
    <>
      {contracts.map(({ id, number, address, role }) => (
        <ListCard
          key={id}
          icon="home-city-outline"
          title={t('common.contractNumber', { number })}
          subtitle={address}
          caption={t(`profile.roles.${role}`)}
          accessory={
            contracts.length > 1 &&
            id === contract?.id && (
              <StatusChip
                label={t('profile.selectedContract')}
                tone="success"
              />
            )
          }
          onPress={() =>
            navigateInContract({
              contractId: id,
              route: { name: 'Tabs', params: { screen: 'Home' } },
            })
          }
        />
      ))}
      {canLinkContracts(account) && (
        <Button
          label={t('linkContract.title')}
          variant="secondary"
          onPress={() => navigation.navigate('LinkContract')}
        />
      )}
    </>
  );
}

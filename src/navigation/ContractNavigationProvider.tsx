import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useAccount } from '../hooks/useAccount';
import { useSelectContract } from '../hooks/useSelectContract';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { RouteTarget } from './routes';

interface Destination {
  route: RouteTarget;
  /** Defaults to the selected contract. */
  contractId?: string;
}

const [ContractNavigationContext, useNavigateInContract] =
  createRequiredContext<(destination: Destination) => void>(
    'ContractNavigationContext',
  );

export { useNavigateInContract };

/**
 * Opens a route of any of the user's contracts. The routes depend on the
 * selected contract, so navigation waits for the render that follows a switch.
 */
export function ContractNavigationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const selectedId = useAccount().contract?.id;
  const selectContract = useSelectContract();
  const [destination, setDestination] = useState<Destination>();

  useEffect(() => {
    if (destination && destination.contractId === selectedId) {
      const { name, params } = destination.route;
      setDestination(undefined);
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    }
  }, [destination, navigation, selectedId]);

  function navigateInContract({
    route,
    contractId = selectedId,
  }: Destination): void {
    if (contractId && contractId !== selectedId) {
      selectContract(contractId);
    }
    setDestination({ route, contractId });
  }

  return (
    <ContractNavigationContext value={navigateInContract}>
      {children}
    </ContractNavigationContext>
  );
}

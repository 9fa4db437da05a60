import { api } from '../services/api';
import { useAppDispatch } from '../store/hooks';
import { contractSelected } from '../store/userDataSlice';
import { useAccount } from './useAccount';

/** Returns the function that switches the whole app to a contract. */
export function useSelectContract(): (contractId: string) => void {
  const dispatch = useAppDispatch();
  const { user } = useAccount();

  return contractId => {
    dispatch(contractSelected({ userId: user.id, contractId }));
    dispatch(api.util.invalidateTags(['Home']));
  };
}

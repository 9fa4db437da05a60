import type {
  BillingOverview,
  Contract,
  FeatureId,
  Home,
} from '@domivo/domain';
import type { QueryResult } from '../services/queryResult';
import { createRequiredContext } from '../utils/createRequiredContext';

/** The signed-in user and the selected contract. */
export interface Account {
  user: Home['user'];
  contracts: Contract[];
  /** Null until the user links a contract. */
  contract: Contract | null;
  /** Null without the billing permission, and while a switch is loading. */
  billing: BillingOverview | null;
  inbox: Home['inbox'];
  offers: Home['offers'];
  outages: Home['outages'];
  /** The query that all of the above come from. */
  query: QueryResult<Home>;
}

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('AccountContext');

/** Returns the selected contract, on a screen that exists only with one. */
export function useContract(): Contract {
  const { contract, user } = useAccount();
  if (!contract) {
    throw new Error(`useContract: userId=${user.id} has no linked contract`);
  }
  return contract;
}

/** A contract's password opens that contract only. */
export function canLinkContracts({ user }: Account): boolean {
  return user.signInMethod === 'phone';
}

/** False when staff have hidden `featureId` or the server lacks its integration. */
export function hasFeature({ query }: Account, featureId: FeatureId): boolean {
  return !query.currentData?.unavailableFeatures.includes(featureId);
}

import { useNavigationState } from '@react-navigation/native';

/**
 * True when Autopay started this payment in order to save a card. It reads the
 * stack, because the payment page's return link replaces a route's parameters.
 */
export function useIsAutopaySetup(): boolean {
  return useNavigationState(state =>
    state.routes.some(route => route.name === 'Autopay'),
  );
}

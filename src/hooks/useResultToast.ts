import { showToast } from '../components/ToastHost';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns the function that reports a mutation's result by toast. Without
 * `successMessage`, it reports only a failure.
 */
export function useResultToast(): (
  result: { error?: unknown },
  successMessage?: string,
) => void {
  const getErrorMessage = useErrorMessage();
  return ({ error }, successMessage) => {
    if (error) {
      showToast('error', getErrorMessage(error));
    } else if (successMessage) {
      showToast('success', successMessage);
    }
  };
}

import { showToast } from '../components/ToastHost';
import { useErrorMessage } from './useErrorMessage';

/** Returns the function that reports a mutation's result by toast. */
export function useResultToast(): (
  result: { error?: unknown },
  successMessage: string,
) => void {
  const getErrorMessage = useErrorMessage();
  return ({ error }, successMessage) =>
    error
      ? showToast('error', getErrorMessage(error))
      : showToast('success', successMessage);
}

import type { ReactNode } from 'react';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Explains a failed request. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Notice tone="error" message={getErrorMessage(error)} />
  ) : null;
}

import type { ReactNode } from 'react';
import { StatusField } from '../../components/fields';

export function ContractStatusField(): ReactNode {
  return (
    <StatusField
      source="isClosed"
      labelPrefix="subscribers.isClosed"
      tones={{ false: 'success' }}
    />
  );
}

import {
  type ContractCodeRequest,
  contractCodeRequestSchema,
} from '@domivo/domain';
import { type DraftForm, useDraftForm } from '../../hooks/useDraftForm';

export type ContractNumberForm = DraftForm<
  { contractNumber: string },
  ContractCodeRequest
>;

export function useContractNumberForm(): ContractNumberForm {
  return useDraftForm({
    draftKey: 'linkContract/number',
    schema: contractCodeRequestSchema,
    defaultValues: { contractNumber: '' },
  });
}

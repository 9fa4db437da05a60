import {
  type CodeDelivery,
  codeDeliverySchema,
  type ContractCodeRequest,
  type LinkConfirmation,
  type LinkResult,
  linkResultSchema,
  type SynchronizationResult,
  synchronizationResultSchema,
} from '@domivo/domain';
import { api } from '../api';

export const {
  useSendLinkCodeMutation,
  useLinkContractMutation,
  useSynchronizeContractMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sendLinkCode: build.mutation<CodeDelivery, ContractCodeRequest>({
      query: body => ({
        method: 'POST',
        url: '/contracts/link/code',
        body,
        responseSchema: codeDeliverySchema,
      }),
    }),
    linkContract: build.mutation<LinkResult, LinkConfirmation>({
      query: body => ({
        method: 'POST',
        url: '/contracts/link',
        body,
        responseSchema: linkResultSchema,
      }),
    }),
    synchronizeContract: build.mutation<SynchronizationResult, string>({
      query: contractId => ({
        method: 'POST',
        url: '/contracts/synchronize',
        body: { contractId },
        responseSchema: synchronizationResultSchema,
      }),
    }),
  }),
});

import { type Home, homeSchema } from '@domivo/domain';
import { clockSynchronized } from '../../store/clockSlice';
import type { RootState } from '../../store/createStore';
import {
  contractDeselected,
  selectContractId,
} from '../../store/userDataSlice';
import { api } from '../api';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    // One cache entry follows the selected contract. It lists every contract,
    // so switching needs no response and works offline.
    getHome: build.query<Home, void>({
      async queryFn(_argument, { dispatch, getState }, _options, baseQuery) {
        const request = { url: '/home', responseSchema: homeSchema };
        const contractId = selectContractId(getState() as RootState);

        let result = await baseQuery({ ...request, params: { contractId } });
        const isContractUnlinked =
          contractId !== undefined && result.error?.code === 'not_found';
        if (isContractUnlinked) {
          result = await baseQuery(request);
        }
        if (result.error) {
          return { error: result.error };
        }

        const home = result.data as Home;
        if (isContractUnlinked) {
          dispatch(contractDeselected({ userId: home.user.id, contractId }));
        }
        dispatch(clockSynchronized(Date.parse(home.serverTime) - Date.now()));
        return { data: home };
      },
      providesTags: ['Home'],
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;

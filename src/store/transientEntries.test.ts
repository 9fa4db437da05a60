import { persistStore } from 'redux-persist';
import { FakePlatform } from '../../dev/testing/app/FakePlatform';
import { api } from '../services/api';
import '../services/endpoints/tvApi';
import { createStore } from './createStore';

it('keeps the channels offline, but neither stores nor retains a guide', async () => {
  jest.useFakeTimers();
  const platform = new FakePlatform();
  const store = createStore(platform.keyValueStorage, {
    sendRequest: async ({ url }) => ({ url }),
  });
  await new Promise(resolve => persistStore(store, null, resolve));

  for (const action of [
    api.endpoints.getChannels.initiate('1'),
    api.endpoints.getProgrammes.initiate({ contractId: '1', channelId: '2' }),
    api.endpoints.searchProgrammes.initiate({ contractId: '1', q: 'news' }),
  ]) {
    const request = store.dispatch(action);
    await request;
    request.unsubscribe();
  }
  await jest.advanceTimersByTimeAsync(1_000);
  expect(platform.getStoredText()).toContain('/channels');
  expect(platform.getStoredText()).not.toContain('/programmes');

  await jest.advanceTimersByTimeAsync(120_000);
  expect(Object.keys(store.getState().api.queries)).toEqual([
    'getChannels("1")',
  ]);
});

import { APP_VERSION_HEADER } from '@domivo/domain';
import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');
const STORE_URLS = {
  android: 'https://android.example/app',
  ios: 'https://ios.example/app',
};

const saveSettings = (overrides = {}) =>
  admin.api.put('/staff/app-settings/current', {
    minimumVersion: ' v1.10 ',
    androidStoreUrl: STORE_URLS.android,
    iosStoreUrl: STORE_URLS.ios,
    hiddenMenuIds: [],
    ...overrides,
  });

test('an app below the minimum version is refused, and keeps its session', async () => {
  const { api, refreshToken } = await backend.createSubscriber();
  const getHome = version =>
    api.get('/home', undefined, { [APP_VERSION_HEADER]: version });
  await saveSettings();

  await expect
    .poll(async () => (await getHome('1.9.9')).body)
    .toMatchObject({
      status: 426,
      code: 'app_update_required',
      storeUrls: STORE_URLS,
    });
  for (const version of ['1.10', '1.10.0', '2.0.0', 'nightly']) {
    expect((await getHome(version)).status, version).toBe(200);
  }
  expect((await api.get('/home')).status).toBe(200);
  const refresh = await backend.api.post(
    '/auth/refresh',
    { refreshToken },
    { [APP_VERSION_HEADER]: '1.0.0' },
  );
  expect(refresh.status).toBe(200);
});

test('Home lists the hidden menu entries as unavailable', async () => {
  const { api } = await backend.createSubscriber();
  await saveSettings({ hiddenMenuIds: ['tv', 'complex'] });
  await expect
    .poll(async () => (await api.get('/home')).body.unavailableFeatures)
    .toEqual(['tv', 'complex']);
});

test.each([
  ['minimumVersion', 'latest', 'version_format'],
  ['iosStoreUrl', null, 'required'],
  ['androidStoreUrl', 'tel:0890', 'invalid_value'],
])('%s=%j is refused with %s', async (field, value, code) => {
  expect((await saveSettings({ [field]: value })).body.errors).toEqual([
    { field, code },
  ]);
});

import { createApiClient } from '../dev/testing/apiClient';
import { expect, test } from './support/fixtures';

test('the door log shows an opening, a pass entry and a missed call with its photo', async ({
  app,
  control,
  environment,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const { contractId, accessToken } = subscriber;
  const controlApi = createApiClient(environment.controlUrl);
  const plate = 'K482MT77';
  await app.openSignedIn(subscriber);
  await app.openTab('Access');
  await app.getButton(/^Door log/).click();
  await expect(app.getText('Nothing here yet')).toBeVisible();
  await app.getButton('Go to doors').click();

  await app.getButton(/^Open/).click();
  await expect(app.getText('Opened')).toBeVisible();
  await createApiClient(environment.apiUrl, accessToken).post('/passes', {
    kind: 'permanent',
    plate,
  });
  await app.getButton(/^Door log/).click();
  await expect(app.getText('By you, from the app')).toBeVisible();

  await controlApi.post('/plates', { contractId, plate });
  await expect(app.getText('Main gate · Plate recognized')).toBeVisible();

  const call = await control.ringFlat(subscriber);
  await expect(app.getButton('Answer')).toBeVisible();
  await controlApi.post(`/calls/${call.id}/hang-up`);
  await app.getButton(/Visitor’s photo.*Missed/).click();
  const viewer = page.getByRole('dialog', { name: /^Entrance 1 · / });
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await viewer.getByRole('button').click();
  await expect(viewer).toBeHidden();
  await app.expectAccessible();
});

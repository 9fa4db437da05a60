import { writeFile } from 'node:fs/promises';
import pg from 'pg';
import { getSceneSourceUrl } from '../../../dev/fakes/media/loopFormat';
import { createApiClient } from '../../../dev/testing/apiClient';
import { createStaffHeaders } from '../../../dev/testing/staffClient';
import { ControlClient } from '../../support/ControlClient';
import { startEnvironment } from '../../support/environment';
import { test as browserTest, expect } from '../../support/fixtures';
import { MediaMtxStack } from './MediaMtxStack';

/** Starts MediaMTX, and runs the jobs that would otherwise wait for the next minute. */
export async function startMediaMtx(
  mediaMtx: MediaMtxStack,
  { apiUrl, databaseUrl },
) {
  await mediaMtx.startRecorder(apiUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    `select graphile_worker.add_job('restore_camera_streams'),
      graphile_worker.add_job('restore_channel_streams')`,
  );
  await client.end();
}

/** A worker has one server, whose MediaServer is `adapterName`, a camera and a channel. */
export const test = browserTest.extend({
  adapterName: ['flussonic', { scope: 'worker', option: true }],
  /** Null for the Flussonic adapter, which uses the fake. */
  mediaMtx: [
    async ({ adapterName }, provide) => {
      const stack = adapterName === 'mediamtx' ? new MediaMtxStack() : null;
      try {
        await stack?.startCamera();
        await provide(stack);
      } finally {
        await stack?.stop();
      }
    },
    { scope: 'worker' },
  ],
  environment: [
    async ({ mediaMtx }, provide) => {
      const environment = await startEnvironment(mediaMtx?.getVariables());
      await provide(environment);
      await environment.close();
    },
    { scope: 'worker' },
  ],
  household: [
    async ({ environment, mediaMtx }, provide) => {
      const control = new ControlClient(environment.controlUrl);
      const subscriber = await control.createSubscriber({
        timeZone: 'Europe/Moscow',
      });
      const api = createApiClient(environment.apiUrl, subscriber.accessToken);
      const staffApi = createApiClient(
        environment.apiUrl,
        undefined,
        createStaffHeaders(await control.createStaff('admin')),
      );
      const [device] = (await staffApi.get('/staff/cameras')).body.items;
      const devicePath = `/staff/cameras/${device.id}`;
      const sourceUrl = mediaMtx?.sourceUrl ?? getSceneSourceUrl('courtyard');
      expect(
        await staffApi.put(devicePath, { ...device, sourceUrl }),
      ).toMatchObject({ status: 200 });
      if (mediaMtx) {
        await startMediaMtx(mediaMtx, environment);
      }
      await staffApi.post('/staff/channels', {
        number: 1,
        name: 'City TV',
        xmltvId: 'city.tv',
        sourceUrl,
      });
      const { body: camera } = await api.post('/cameras', {
        serial: device.serial,
        name: 'Yard',
      });
      await provide({
        subscriber,
        api,
        camera,
        channel: (await api.get('/channels')).body.items[0],
        unassignCamera: () => staffApi.post(`${devicePath}/unassign`),
      });
    },
    { scope: 'worker' },
  ],
  programLog: [
    async ({ mediaMtx }, provide, testInfo) => {
      await provide();
      if (mediaMtx && testInfo.status !== 'passed') {
        await writeFile(
          testInfo.outputPath('programs.log'),
          mediaMtx.getOutput(),
        );
      }
    },
    { auto: true },
  ],
});

import { handleHook } from '../../database/hooks';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { userErasureHook } from '../users/hooks';
import { releaseCamerasOfClosedContracts } from './assignments';
import { deleteExpiredClips, deleteUserClips } from './clipDeletion';
import { exportClip, exportClipJob } from './clipExport';
import { registerClipRoutes } from './clipRoutes';
import { prepareCameraQueries } from './queries';
import { registerCameraRoutes } from './routes';
import { registerCameraStaffRoutes } from './staffRoutes';
import {
  cameraStreamJob,
  restoreCameraStreams,
  synchronizeStream,
} from './streams';

export const camerasModule: ServerModule = {
  jobs: [
    handleJob(cameraStreamJob, synchronizeStream),
    handleJob(exportClipJob, exportClip),
    scheduleJob('restore_camera_streams', '* * * * *', restoreCameraStreams),
    scheduleJob('delete_expired_clips', '25 * * * *', deleteExpiredClips),
  ],
  hooks: [
    handleHook(contractsClosedHook, releaseCamerasOfClosedContracts),
    handleHook(userErasureHook, deleteUserClips),
  ],
  registerRoutes(app, context) {
    const queries = prepareCameraQueries(context);
    registerCameraRoutes(app, context, queries);
    registerClipRoutes(app, context, queries);
    registerCameraStaffRoutes(app, context);
  },
};

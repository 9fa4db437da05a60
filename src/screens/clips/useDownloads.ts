import type { Camera, TimeRange } from '@domivo/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useWallClock } from '../../hooks/useWallClock';
import {
  type ClipDownload,
  downloadAdded,
  selectDownloads,
} from '../../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const DOWNLOAD_ID_LENGTH = 6;

/** The user's downloads from the selected contract's cameras, newest first. */
export function useDownloads(): ClipDownload[] {
  const { id } = useContract();
  return useAppSelector(selectDownloads).filter(
    ({ contractId }) => contractId === id,
  );
}

export function useQueueDownload(
  camera: Camera,
): (range: TimeRange, durationSeconds: number) => void {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const { toWallClock } = useWallClock();

  return ({ startMs, endMs }, durationSeconds) => {
    const id = nanoid(DOWNLOAD_ID_LENGTH);
    dispatch(
      downloadAdded({
        id,
        userId,
        contractId: camera.contractId,
        cameraId: camera.id,
        cameraName: camera.name,
        from: new Date(startMs).toISOString(),
        to: new Date(endMs).toISOString(),
        durationSeconds,
        status: 'queued',
        fileName: `clip-${toWallClock(startMs).replace(/\D/g, '-')}-${id}.mp4`,
      }),
    );
  };
}

import { fileURLToPath } from 'node:url';

export const TV_SCENES = ['studio', 'pitch', 'landscape'] as const;
export const CAMERA_SCENES = ['courtyard', 'hallway', 'parking'] as const;
export const SCENES = [...TV_SCENES, ...CAMERA_SCENES];

export type Scene = (typeof SCENES)[number];

/** 375 AAC frames at 32 kHz, so that sound and picture repeat together. */
export const LOOP_SECONDS = 12;
export const KEYFRAME_INTERVAL_SECONDS = 2;

export function getLoopPath(scene: Scene, extension: 'mp4' | 'jpg'): string {
  return fileURLToPath(new URL(`loops/${scene}.${extension}`, import.meta.url));
}

/** The source URL of a stream for which the fake media server plays `scene`. */
export function getSceneSourceUrl(scene: Scene): string {
  return `rtsp://sources.domivo.test/${scene}`;
}

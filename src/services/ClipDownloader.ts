import {
  type Clip,
  clipSchema,
  MAX_CONCURRENT_DOWNLOADS,
} from '@domivo/domain';
import { nanoid } from '@reduxjs/toolkit';
import type { Downloads } from '../platform/Downloads';
import type { AppStore } from '../store/createStore';
import {
  type ClipDownload,
  downloadChanged,
  selectDownloads,
} from '../store/downloadsSlice';
import { Emitter } from '../utils/Emitter';
import type { ApiClient } from './apiClient';
import { toApiError } from './apiError';

const POLL_INTERVAL_MS = 1_500;
export const DOWNLOAD_STALL_TIMEOUT_MS = 30_000;

/** `preparing` while the server exports the clip, then a percentage. */
export type DownloadProgress = 'preparing' | number;

interface Transfer {
  controller: AbortController;
  progress: DownloadProgress;
}

/** Runs the store's queued downloads, and deletes the files that it no longer lists. */
export class ClipDownloader {
  private readonly transfers = new Map<string, Transfer>();
  private readonly changes = new Emitter<void>();
  private listedDownloads?: ClipDownload[];
  private sessionStatus?: string;

  constructor(
    private readonly store: AppStore,
    private readonly apiClient: ApiClient,
    private readonly files: Downloads,
  ) {}

  subscribe = (listener: () => void): (() => void) =>
    this.changes.subscribe(listener);

  /** Returns undefined unless the download is running. */
  getProgress(downloadId: string): DownloadProgress | undefined {
    return this.transfers.get(downloadId)?.progress;
  }

  /** Returns the stop function. */
  start(): () => void {
    const unsubscribe = this.store.subscribe(() => this.applyState());
    return () => {
      unsubscribe();
      this.abortTransfersExcept([]);
    };
  }

  private applyState(): void {
    const state = this.store.getState();
    if (state.session.status === 'restoring') {
      return;
    }
    const queue = selectDownloads(state)
      .filter(({ status }) => status === 'queued')
      .reverse();
    this.abortTransfersExcept(queue);
    for (const download of state.connectivity.isConnected ? queue : []) {
      if (
        this.transfers.size < MAX_CONCURRENT_DOWNLOADS &&
        !this.transfers.has(download.id)
      ) {
        void this.runDownload(download);
      }
    }
    const hasSessionChanged = state.session.status !== this.sessionStatus;
    if (hasSessionChanged || state.downloads.items !== this.listedDownloads) {
      this.sessionStatus = state.session.status;
      this.listedDownloads = state.downloads.items;
      // A failed deletion is retried at the next change or start.
      this.deleteUnlistedFiles(hasSessionChanged).catch(() => {});
    }
  }

  private abortTransfersExcept(queue: ClipDownload[]): void {
    for (const [downloadId, { controller }] of this.transfers) {
      if (!queue.some(({ id }) => id === downloadId)) {
        this.transfers.delete(downloadId);
        controller.abort();
        this.changes.emit();
      }
    }
  }

  /** A PDF can be in an open share sheet, so it stays until the session changes. */
  private async deleteUnlistedFiles(includesDocuments: boolean): Promise<void> {
    for (const fileName of await this.files.listFileNames()) {
      if (!includesDocuments && fileName.endsWith('.pdf')) {
        continue;
      }
      const download = this.listedDownloads?.find(
        item => item.fileName === fileName,
      );
      if (!download || download.status === 'failed') {
        await this.files.deleteFile(fileName);
      }
    }
  }

  private async runDownload(download: ClipDownload): Promise<void> {
    const { id } = download;
    const transfer: Transfer = {
      controller: new AbortController(),
      progress: 'preparing',
    };
    this.transfers.set(id, transfer);
    this.changes.emit();
    const result = await this.fetchClip(download, transfer).catch(
      (error: unknown) => ({
        failure: toApiError(error),
      }),
    );
    // Otherwise it was cancelled, or its user's session has ended.
    if (this.transfers.get(id) === transfer) {
      this.store.dispatch(
        downloadChanged({
          ...result,
          id,
          status: result.failure ? 'failed' : 'ready',
        }),
      );
    }
  }

  /** The server answers a repeated request with the clip that it already has. */
  private async waitForExport(
    { cameraId, from, to }: ClipDownload,
    signal: AbortSignal,
  ): Promise<Clip> {
    let clip = (await this.apiClient.sendRequest({
      method: 'POST',
      url: `/cameras/${cameraId}/clips`,
      body: { from, to },
      idempotencyKey: nanoid(),
      responseSchema: clipSchema,
    })) as Clip;
    while (clip.status === 'queued') {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      if (signal.aborted) {
        break;
      }
      clip = (await this.apiClient.sendRequest({
        url: `/clips/${clip.id}`,
        responseSchema: clipSchema,
      })) as Clip;
    }
    return clip;
  }

  private async fetchClip(
    download: ClipDownload,
    transfer: Transfer,
  ): Promise<Partial<ClipDownload>> {
    const { fileName } = download;
    const { controller } = transfer;
    const { signal } = controller;
    const { downloadUrl, byteCount, durationSeconds } =
      await this.waitForExport(download, signal);
    if (!downloadUrl || !byteCount) {
      return { failure: 'export_failed' };
    }

    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const handleProgress = (receivedByteCount: number): void => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => controller.abort(),
        DOWNLOAD_STALL_TIMEOUT_MS,
      );
      transfer.progress = Math.floor((100 * receivedByteCount) / byteCount);
      this.changes.emit();
    };
    handleProgress(0);
    const file = await this.files
      .downloadFile({
        url: downloadUrl,
        fileName,
        signal,
        onProgress: handleProgress,
      })
      .then(() => this.files.findFile(fileName))
      .catch(() => null);
    clearTimeout(stallTimer);
    // A connection that closes early can look like a completed transfer.
    return file?.byteCount === byteCount
      ? { durationSeconds }
      : { failure: 'interrupted' };
  }
}

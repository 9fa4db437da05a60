import {
  type ImportEncoding,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  MAX_IMPORT_BYTES,
} from '@domivo/domain';
import { useEffect, useState } from 'react';
import { HttpError } from 'react-admin';
import { sendRequest } from '../../api/sendRequest';

export interface ImportSource {
  kind: ImportKind;
  encoding: ImportEncoding;
  file: File;
}

interface ImportState {
  report?: ImportReport;
  /** Set while a request runs; null until the server has received the file. */
  percent?: number | null;
  /** A translation key. */
  failureKey?: string;
}

interface ImportControl extends ImportState {
  action: 'preview' | 'import';
  sendFile(action: ImportControl['action']): void;
}

const POLL_INTERVAL_MS = 500;

/** A browser refuses to read a file that was saved again after it was chosen. */
async function readContent(file: File): Promise<Blob> {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new HttpError('imports.fileTooLarge', 0);
  }
  const content = await file.arrayBuffer().catch(() => {
    throw new HttpError('imports.fileChanged', 0);
  });
  return new Blob([content]);
}

/** Previews the file at once. The server keeps no copy, so an import resends it. */
export function useImport({
  kind,
  encoding,
  file,
}: ImportSource): ImportControl {
  const [request, setRequest] = useState<Pick<ImportControl, 'action'>>({
    action: 'preview',
  });
  const [state, setState] = useState<ImportState>({ percent: null });

  useEffect(() => {
    const progressId = crypto.randomUUID();
    const query = new URLSearchParams({ encoding, progressId });
    let isRunning = true;

    async function pollProgress(): Promise<void> {
      const { percent } = await sendRequest<ImportProgress>(
        'GET',
        `imports/progress/${progressId}`,
      ).catch(() => ({ percent: null }));
      if (isRunning && percent !== null) {
        setState({ percent });
      }
    }
    const timer = setInterval(pollProgress, POLL_INTERVAL_MS);

    function endRequest(outcome?: ImportState): void {
      if (isRunning && outcome) {
        setState(outcome);
      }
      isRunning = false;
      clearInterval(timer);
    }

    readContent(file)
      .then(content =>
        sendRequest<ImportReport>(
          'POST',
          `imports/${kind}/${request.action}?${query}`,
          content,
        ),
      )
      .then(
        report => endRequest({ report }),
        (error: Error) => endRequest({ failureKey: error.message }),
      );
    return () => endRequest();
  }, [kind, encoding, file, request]);

  return {
    ...state,
    ...request,
    sendFile(action) {
      setState({ percent: null });
      setRequest({ action });
    },
  };
}

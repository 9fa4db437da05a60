import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { useRuntime } from '../runtime/RuntimeContext';
import { Button } from './Button';
import { showToast } from './ToastHost';

interface DocumentButtonProps {
  label: string;
  /** The API path of the PDF, with its query. */
  path: string;
  fileName: string;
}

/** Downloads a PDF and opens the share sheet, which can also save it. */
export function DocumentButton({
  label,
  path,
  fileName,
}: DocumentButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { apiUrl, platform, session } = useRuntime();
  const [isLoading, setIsLoading] = useState(false);

  async function downloadDocument(): Promise<string> {
    await platform.downloads.downloadFile({
      url: apiUrl + path,
      headers: {
        Authorization: `Bearer ${await session.getAccessToken()}`,
        'Accept-Language': language,
      },
      fileName,
      signal: new AbortController().signal,
      onProgress() {},
    });
    const file = await platform.downloads.findFile(fileName);
    if (!file) {
      throw new Error(`fileName=${fileName} is missing after its download`);
    }
    return file.uri;
  }

  async function shareDocument(): Promise<void> {
    setIsLoading(true);
    try {
      const uri = await downloadDocument().finally(() => setIsLoading(false));
      await platform.share.shareFile({
        uri,
        fileName,
        mimeType: 'application/pdf',
      });
    } catch {
      showToast('error', t('documents.failed'));
    }
  }

  return (
    <Button
      isSmall
      variant="secondary"
      label={label}
      isLoading={isLoading}
      onPress={shareDocument}
    />
  );
}

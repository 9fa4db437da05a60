import type { Gallery } from '../../src/platform/Downloads';
import type { Share } from '../../src/platform/Share';
import { showSystemDialog } from './systemDialog';

function saveToComputer(href: string, download: string): void {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export const browserShare: Share = {
  async shareText(text) {
    const answer = await showSystemDialog('Share', text, ['Copy', 'Close']);
    if (answer === 'Copy') {
      await navigator.clipboard.writeText(text);
    }
  },
  async shareFile({ uri, fileName }) {
    const answer = await showSystemDialog('Share', fileName, [
      'Download',
      'Close',
    ]);
    if (answer === 'Download') {
      saveToComputer(uri, fileName);
    }
  },
};

/** The browser's download directory stands for the gallery. */
export const browserGallery: Gallery = {
  saveVideo: async uri => saveToComputer(uri, 'video.mp4'),
};

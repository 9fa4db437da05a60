import NativeShare from 'react-native-share';
import type { Share } from '../Share';

export function createShare(): Share {
  return {
    async shareText(text) {
      await NativeShare.open({ message: text, failOnCancel: false });
    },
    async shareFile({ uri, mimeType }) {
      await NativeShare.open({ url: uri, type: mimeType, failOnCancel: false });
    },
  };
}

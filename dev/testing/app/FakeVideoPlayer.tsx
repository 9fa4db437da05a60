import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/platform/VideoPlayer';

/** A test reads the props, and calls the handlers, of the `video` element. */
export function FakeVideoPlayer(props: VideoPlayerProps) {
  return <View testID="video" {...props} />;
}

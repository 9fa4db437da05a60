import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: {
    ANDROID: { WRITE_EXTERNAL_STORAGE: 'storage', RECORD_AUDIO: 'audio' },
    IOS: { PHOTO_LIBRARY: 'photos', CAMERA: 'camera' },
  },
}));

it.each([
  ['android', 33, 'media', 'denied', [], 'granted'],
  ['android', 29, 'media', 'denied', [], 'granted'],
  ['android', 28, 'media', 'denied', ['storage'], 'denied'],
  ['android', 33, 'microphone', 'blocked', ['audio'], 'blocked'],
  ['ios', '18.0', 'media', 'limited', ['photos'], 'granted'],
  ['ios', '18.0', 'camera', 'unavailable', ['camera'], 'denied'],
])(
  'on %s %s, %s answered with %s requests %j and is %s',
  async (OS, Version, name, systemStatus, expectedRequests, expectedStatus) => {
    Object.assign(Platform, { OS, Version });
    request.mockReset().mockResolvedValue(systemStatus);

    const status = await createPermissions().requestPermission(name);

    expect(status).toBe(expectedStatus);
    expect(request.mock.calls.flat()).toEqual(expectedRequests);
  },
);

// The events that plate cameras post.

const PHOTO_BYTE_COUNT = 200_000;

export function createHikvisionEvent(
  plate: string,
  capturedAt: Date = new Date(),
  photoByteCount: number = PHOTO_BYTE_COUNT,
): FormData {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
<EventNotificationAlert version="2.0" xmlns="http://www.isapi.org/ver20/XMLSchema">
<channelID>1</channelID>
<dateTime>${capturedAt.toISOString().replace('Z', '+00:00')}</dateTime>
<eventType>ANPR</eventType>
<ANPR><licensePlate>${plate}</licensePlate></ANPR>
</EventNotificationAlert>`;
  const body = new FormData();
  body.append('anpr.xml', new Blob([xml], { type: 'text/xml' }), 'anpr.xml');
  body.append(
    'detectionPicture.jpg',
    new Blob([new Uint8Array(photoByteCount)], { type: 'image/jpeg' }),
    'detectionPicture.jpg',
  );
  return body;
}

export function sendHikvisionEvent(
  eventUrl: string,
  plate: string,
  capturedAt?: Date,
): Promise<Response> {
  const body = createHikvisionEvent(plate, capturedAt);
  return fetch(eventUrl, { method: 'POST', body });
}

/** `localTime` is "YYYY-MM-DD HH:mm:ss" on the camera's clock. */
export function createDahuaEvent(
  plate: string,
  localTime: string,
  photoByteCount: number = PHOTO_BYTE_COUNT,
): object {
  return {
    Picture: {
      NormalPic: { Content: 'A'.repeat(photoByteCount), PicName: 'scene.jpg' },
      Plate: { IsExist: true, PlateNumber: plate },
      SnapInfo: { SnapTime: localTime },
    },
  };
}

export function sendDahuaEvent(
  eventUrl: string,
  plate: string,
  localTime: string,
): Promise<Response> {
  return fetch(`${eventUrl}/NotificationInfo/TollgateInfo`, {
    method: 'POST',
    headers: { 'content-type': 'application/json;charset=UTF-8' },
    body: JSON.stringify(createDahuaEvent(plate, localTime)),
  });
}

import {
  type Camera,
  cameraPageSchema,
  type CameraRequest,
  cameraSchema,
  type CameraUpdate,
  compareCameras,
  type Page,
  type Period,
  recordedRangePageSchema,
} from '@domivo/domain';
import { z } from 'zod';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

const camerasApi = api.injectEndpoints({
  endpoints: build => ({
    getCameras: build.query<Page<Camera>, string>({
      query: contractId => ({
        url: '/cameras',
        params: { contractId },
        responseSchema: cameraPageSchema,
      }),
      providesTags: ['Cameras'],
    }),
    getRecordedRanges: build.query<Page<Period>, string>({
      query: cameraId => ({
        url: `/cameras/${cameraId}/ranges`,
        responseSchema: recordedRangePageSchema,
      }),
    }),
    addCamera: build.mutation<Camera, IdempotentRequest<CameraRequest>>({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/cameras',
        responseSchema: cameraSchema,
      }),
      invalidatesTags: ['Cameras'],
    }),
    updateCamera: build.mutation<
      Camera,
      { camera: Camera; body: CameraUpdate }
    >({
      query: ({ camera, body }) => ({
        method: 'PATCH',
        url: `/cameras/${camera.id}`,
        body,
        responseSchema: cameraSchema,
      }),
      onQueryStarted({ camera, body }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          camerasApi.util.updateQueryData(
            'getCameras',
            camera.contractId,
            page => {
              page.items = page.items
                .map(item =>
                  item.id === camera.id ? { ...item, ...body } : item,
                )
                .sort(compareCameras);
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Cameras'],
    }),
    removeCamera: build.mutation<unknown, string>({
      query: cameraId => ({
        method: 'DELETE',
        url: `/cameras/${cameraId}`,
        responseSchema: z.unknown(),
      }),
      invalidatesTags: ['Cameras'],
    }),
  }),
});

export const {
  useGetCamerasQuery,
  useGetRecordedRangesQuery,
  useAddCameraMutation,
  useUpdateCameraMutation,
  useRemoveCameraMutation,
} = camerasApi;

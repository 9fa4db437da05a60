import {
  type ContractScope,
  type DeletionRequest,
  deletionRequestSchema,
  type NotificationSettings,
  notificationSettingsSchema,
  type Profile,
  profileSchema,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

const profileApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>({
      query: () => ({ url: '/profile', responseSchema: profileSchema }),
      providesTags: ['Profile'],
    }),
    updateNotificationSettings: build.mutation<
      NotificationSettings,
      Partial<NotificationSettings>
    >({
      query: body => ({
        method: 'PATCH',
        url: '/notifications/settings',
        body,
        responseSchema: notificationSettingsSchema,
      }),
      // The switch moves at once, and moves back if the change is not saved.
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const applyChanges = (): { undo(): void } =>
          dispatch(
            profileApi.util.updateQueryData(
              'getProfile',
              undefined,
              profile => {
                Object.assign(profile.notificationSettings, changes);
              },
            ),
          );
        // A concurrent refetch can overwrite the first application.
        await queryFulfilled.then(applyChanges, applyChanges().undo);
      },
    }),
    requestDataDeletion: build.mutation<
      DeletionRequest,
      IdempotentRequest<ContractScope>
    >({
      query: request => ({
        ...request,
        method: 'POST',
        url: '/profile/deletion-request',
        responseSchema: deletionRequestSchema,
      }),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateNotificationSettingsMutation,
  useRequestDataDeletionMutation,
} = profileApi;

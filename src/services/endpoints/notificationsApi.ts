import {
  type ImportantMessage,
  importantMessageSchema,
  type Notification,
  notificationPageSchema,
  type Page,
} from '@domivo/domain';
import { z } from 'zod';
import { api, type ApiTag } from '../api';
import { definePagedQuery, type PageCursor } from '../paging';

function getReadStateTags(_result: unknown, error: unknown): ApiTag[] {
  return error ? [] : ['Home', 'Inbox'];
}

export const {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkInboxReadMutation,
  useGetImportantMessageQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getNotifications: build.infiniteQuery<Page<Notification>, void, PageCursor>(
      {
        ...definePagedQuery<void>(() => ({
          url: '/notifications',
          responseSchema: notificationPageSchema,
        })),
        providesTags: ['Inbox'],
      },
    ),
    markNotificationRead: build.mutation<unknown, string>({
      query: notificationId => ({
        method: 'POST',
        url: `/notifications/${notificationId}/read`,
        body: {},
        responseSchema: z.unknown(),
      }),
      invalidatesTags: getReadStateTags,
    }),
    markInboxRead: build.mutation<unknown, { lastSequence: number }>({
      query: body => ({
        method: 'POST',
        url: '/notifications/read',
        body,
        responseSchema: z.unknown(),
      }),
      invalidatesTags: getReadStateTags,
    }),
    getImportantMessage: build.query<ImportantMessage, string>({
      query: messageId => ({
        url: `/important-messages/${messageId}`,
        responseSchema: importantMessageSchema,
      }),
    }),
  }),
});

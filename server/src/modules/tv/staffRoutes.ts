import {
  channelCreationSchema,
  channelRecordSchema,
  channelUpdateSchema,
  MAX_PHOTO_BYTES,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { registerStaffCrud } from '../staff/crud';
import { filterByText } from '../staff/filters';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { encodeLogo } from './logos';
import { channelStreamJob, createChannelSourceCipher } from './streams';
import { channels, programmes } from './tables';

export function registerChannelStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const sourceCipher = createChannelSourceCipher(context.config);
  const resource = registerStaffResource(app, context, {
    name: 'channels',
    table: channels,
    itemSchema: channelRecordSchema,
    fields: {
      guideEndsAt: sql`(
        select ends_at from ${programmes} where channel_id = ${channels.id}
        order by starts_at desc limit 1
      )`,
    },
    orderBy: [channels.number],
    filters: {
      q: filterByText(channels.number, channels.name, channels.xmltvId),
    },
  });

  registerStaffCrud(resource, {
    creationSchema: channelCreationSchema,
    updateSchema: channelUpdateSchema,
    isDeletable: true,
    getValues: ({ sourceUrl, ...values }) => ({
      ...values,
      ...(sourceUrl && { encryptedSourceUrl: sourceCipher.encrypt(sourceUrl) }),
    }),
    async onChange({ transaction, previous, current = previous }) {
      await enqueueJobs(
        transaction,
        channelStreamJob,
        current ? [{ channelId: current.id }] : [],
      );
    },
  });

  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_PHOTO_BYTES },
    (_request, body, done) => done(null, body),
  );
  registerStaffAction(resource, {
    action: 'set-logo',
    summary: "Replace a channel's logo with the image in the body",
    prepare: ({ body }) =>
      encodeLogo(Buffer.isBuffer(body) ? body : Buffer.alloc(0)),
    async apply(transaction, { row, prepared }) {
      await transaction
        .update(channels)
        .set(prepared)
        .where(eq(channels.id, row.id));
    },
  });
}

import {
  tariffInputSchema,
  tariffPageSchema,
  tariffSchema,
} from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../ServerModule';
import { registerStaffCrud } from '../staff/crud';
import { filterByText, filterByValue } from '../staff/filters';
import { registerStaffResource } from '../staff/resources';
import { tariffs } from './tables';

const CATALOGUE_ORDER = [tariffs.kind, tariffs.monthlyPrice, tariffs.name];

export const tariffsModule: ServerModule = {
  registerRoutes(app, context) {
    const catalogueQuery = context.database
      .select()
      .from(tariffs)
      .where(eq(tariffs.isPublished, true))
      .orderBy(...CATALOGUE_ORDER)
      .prepare('select_tariffs');

    app.get(
      '/tariffs',
      {
        config: { access: 'user' },
        schema: {
          summary: 'List the published tariffs',
          response: { 200: tariffPageSchema },
        },
      },
      async () => ({ items: await catalogueQuery.execute(), nextCursor: null }),
    );

    const resource = registerStaffResource(app, context, {
      name: 'tariffs',
      table: tariffs,
      itemSchema: tariffSchema,
      orderBy: CATALOGUE_ORDER,
      filters: {
        q: filterByText(tariffs.name),
        kind: filterByValue(tariffs.kind, tariffSchema.shape.kind),
      },
    });
    registerStaffCrud(resource, {
      creationSchema: tariffInputSchema,
      updateSchema: tariffInputSchema,
      isDeletable: true,
    });
  },
};

import { idParamsSchema, importantMessageSchema } from '@domivo/domain';
import type { ServerModule } from '../../ServerModule';
import { getImportantMessage } from './service';
import { registerStaffMessageRoutes } from './staffRoutes';

export const importantMessagesModule: ServerModule = {
  registerRoutes(app, context) {
    app.get(
      '/important-messages/:id',
      {
        config: { access: 'user' },
        schema: {
          summary: "Read an important message of the user's inbox",
          params: idParamsSchema,
          response: { 200: importantMessageSchema },
        },
      },
      ({ principal, params }) =>
        getImportantMessage(context.database, principal.userId, params.id),
    );
    registerStaffMessageRoutes(app, context);
  },
};

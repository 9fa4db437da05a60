import { SETTINGS_RECORD_ID, type StaffResourceName } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { registerStaffChange } from '../staff/changes';
import { operatorSettings } from './tables';

/** A staff resource that has exactly one record. */
export interface Setting<Value extends object> {
  name: StaffResourceName;
  schema: z.ZodType<Value> & { shape: z.ZodRawShape };
  inputSchema: z.ZodType<Value>;
  defaultValue: Value;
  auditedFields: (keyof Value & string)[];
}

export async function readSetting<Value extends object>(
  executor: Executor,
  { name, defaultValue }: Setting<Value>,
): Promise<Value> {
  const [row] = await executor
    .select()
    .from(operatorSettings)
    .where(eq(operatorSettings.name, name));
  return { ...defaultValue, ...(row?.value as Value | undefined) };
}

export async function writeSetting<Value extends object>(
  executor: Executor,
  { name }: Setting<Value>,
  value: Value,
): Promise<void> {
  await executor
    .insert(operatorSettings)
    .values({ name, value })
    .onConflictDoUpdate({ target: operatorSettings.name, set: { value } });
}

/** Registers GET and PUT /staff/NAME/current. */
export function registerSettingRoutes<Value extends object>(
  app: HttpApp,
  context: ServerContext,
  setting: Setting<Value>,
): void {
  const id = SETTINGS_RECORD_ID;
  const url = `/staff/${setting.name}/${id}`;
  const response: z.ZodType = z.object({
    ...setting.schema.shape,
    id: z.literal(id),
  });

  app.get(
    url,
    {
      config: { access: 'staff' },
      schema: { summary: `Read ${setting.name}`, response: { 200: response } },
    },
    async () => ({ ...(await readSetting(context.database, setting)), id }),
  );

  registerStaffChange(app, context, {
    method: 'PUT',
    url,
    action: 'update',
    summary: `Replace ${setting.name}`,
    body: setting.inputSchema,
    auditedFields: setting.auditedFields,
    response,
    async apply(transaction, { body }) {
      await writeSetting(transaction, setting, body);
      return { ...body, id };
    },
  });
}

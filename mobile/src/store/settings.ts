import type { z } from 'zod';
import type { Database } from './tables.ts';

/** Something that only this phone knows, and that survives the app being killed. */
export type Setting<Value> = { key: string; schema: z.ZodType<Value>; fallback: Value };

export function defineSetting<Value>(key: string, schema: z.ZodType<Value>, fallback: NoInfer<Value>): Setting<Value> {
  return { key, schema, fallback };
}

export async function readSetting<Value>(db: Database, setting: Setting<Value>): Promise<Value> {
  const row = await db.selectFrom('settings').select('value').where('key', '=', setting.key).executeTakeFirst();
  if (!row) return setting.fallback;

  const parsed = setting.schema.safeParse(JSON.parse(row.value));
  return parsed.success ? parsed.data : setting.fallback;
}

export async function writeSetting<Value>(db: Database, { key }: Setting<Value>, value: Value): Promise<void> {
  await db
    .replaceInto('settings')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}

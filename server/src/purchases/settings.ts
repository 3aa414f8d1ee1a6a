import { z } from 'zod';
import { readSettings } from '../config.ts';

const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  /** Paths, with commas between. */
  APPLE_ROOT_CERTIFICATE_FILES: z.string().transform((paths) => paths.split(',').map((path) => path.trim())),
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

const googleSettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: z.string(),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email(),
});
export type GoogleSettings = z.infer<typeof googleSettingsSchema>;

export type StoreSettings = { apple?: AppleSettings; google?: GoogleSettings };

/** A store with none of its settings is off. One with only some is a mistake, and throws. */
export function readStoreSettings(environment: NodeJS.ProcessEnv): StoreSettings {
  return {
    apple: readIfAnySet(appleSettingsSchema, environment),
    google: readIfAnySet(googleSettingsSchema, environment),
  };
}

function readIfAnySet<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  environment: NodeJS.ProcessEnv,
): z.infer<typeof schema> | undefined {
  const isAnySet = Object.keys(schema.shape).some((name) => environment[name]);
  return isAnySet ? readSettings(schema, environment) : undefined;
}

import { z } from 'zod';

const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string().min(1),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  /** Paths, with commas between. */
  APPLE_ROOT_CERTIFICATE_FILES: z.string().transform((paths) => paths.split(',').map((path) => path.trim())),
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

const googleSettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_KEY_FILE: z.string().min(1),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string().min(1),
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email(),
});
export type GoogleSettings = z.infer<typeof googleSettingsSchema>;

export type StoreSettings = { apple?: AppleSettings; google?: GoogleSettings };

type Environment = Record<string, string | undefined>;

/** A store with none of its settings is off. One with only some is a mistake, and throws. */
export function readStoreSettings(environment: Environment): StoreSettings {
  return {
    apple: readIfAnySet(appleSettingsSchema, environment),
    google: readIfAnySet(googleSettingsSchema, environment),
  };
}

function readIfAnySet<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> | undefined {
  const setNames = Object.keys(schema.shape).filter((name) => environment[name]);
  if (setNames.length === 0) return undefined;

  const { data, error } = schema.safeParse(Object.fromEntries(setNames.map((name) => [name, environment[name]])));
  if (error) throw new Error(`A store is only partly set up.\n${z.prettifyError(error)}`);
  return data;
}

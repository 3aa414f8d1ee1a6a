import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform((paths) => paths.split(',').map((path) => path.trim()))
    .pipe(z.array(fileSchema('a certificate', (bytes) => new X509Certificate(bytes).raw))),
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
});
export type AppleSettings = z.infer<typeof appleSettingsSchema>;

const googleSettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: fileSchema('a JSON key', (bytes) =>
    serviceAccountKeySchema.parse(JSON.parse(bytes.toString())),
  ),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email(),
});
export type GoogleSettings = z.infer<typeof googleSettingsSchema>;

export const storeSettingsSchema = z.intersection(
  allOrNone(appleSettingsSchema).transform((apple) => ({ apple })),
  allOrNone(googleSettingsSchema).transform((google) => ({ google })),
);
export type StoreSettings = z.infer<typeof storeSettingsSchema>;

/** A store with none of its settings is off. One with only some is a mistake. */
function allOrNone<Schema extends z.ZodObject>(schema: Schema): z.ZodType<z.infer<Schema> | undefined> {
  const isAnySet = (given: object): boolean => Object.keys(schema.shape).some((name) => name in given);
  return z.preprocess((given: object) => (isAnySet(given) ? given : undefined), schema.optional());
}

/** Takes a path, and gives what the file holds. */
function fileSchema<Content>(description: string, parse: (bytes: Buffer) => Content): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      // Not the error's own words, which can quote a private key.
      context.addIssue(`${path} cannot be read as ${description}.`);
      return z.NEVER;
    }
  });
}

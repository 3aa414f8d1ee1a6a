import { Disk } from 'flydrive';
import { S3Driver } from 'flydrive/drivers/s3';
import { z } from 'zod';
import { folderStore } from './folder-store.ts';

export const fileSettingsSchema = z.discriminatedUnion(
  'FILE_STORE',
  [
    z.object({ FILE_STORE: z.literal('folder').optional(), FILES_FOLDER: z.string().default('data') }),
    z.object({
      FILE_STORE: z.literal('s3'),
      S3_BUCKET: z.string(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
      S3_REGION: z.string().default('us-east-1'),
      S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be a web address.' }).optional(),
    }),
  ],
  'must be folder or s3.',
);

export function fileStore(settings: z.infer<typeof fileSettingsSchema>): Disk {
  if (settings.FILE_STORE !== 's3') return folderStore(settings.FILES_FOLDER);

  return new Disk(
    new S3Driver({
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
      endpoint: settings.S3_ENDPOINT,
      // Servers other than Amazon's seldom have a host name for each bucket.
      forcePathStyle: settings.S3_ENDPOINT !== undefined,
      requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
      visibility: 'private',
      supportsACL: false,
    }),
  );
}

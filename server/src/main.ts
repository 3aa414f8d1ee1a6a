import closeWithGrace from 'close-with-grace';
import { openLibrary, openLibrarySettingsSchema } from './catalogue/open-library.ts';
import { configSchema, readSettings, SettingsError } from './config.ts';
import { fileSettingsSchema, fileStore } from './files/file-store.ts';
import { smtpMailer, smtpSettingsSchema } from './mail/smtp-mailer.ts';
import { appStores } from './purchases/app-stores.ts';
import { storeSettingsSchema } from './purchases/settings.ts';
import { systemClock } from './services.ts';
import { startServer } from './start-server.ts';

const settingsSchema = configSchema
  .and(smtpSettingsSchema)
  .and(fileSettingsSchema)
  .and(openLibrarySettingsSchema)
  .and(storeSettingsSchema);

try {
  const settings = readSettings(settingsSchema, process.env);
  const server = await startServer(settings, {
    clock: systemClock,
    mailer: smtpMailer(settings),
    files: fileStore(settings),
    stores: appStores(settings),
    catalogue: openLibrary(settings, settings.FEEDBACK_EMAIL),
  });

  const { log } = server.context;
  const logger = { error: (problem: unknown): void => log.error({ err: problem }, 'Closing was cut short') };
  closeWithGrace({ delay: 10_000, logger }, async ({ err, signal }) => {
    if (err) log.error({ err }, 'Closing after an error that nothing caught');
    else log.info({ signal }, 'Closing');
    await server.close();
  });
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}

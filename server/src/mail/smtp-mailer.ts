import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './mailer.ts';

// Someone is waiting for a code, and nodemailer's own time-outs run to minutes.
const TIMEOUT_MS = 10_000;

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://.' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address.'),
});

export function smtpMailer(settings: z.infer<typeof smtpSettingsSchema>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send(mail): Promise<void> {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}

import { styleText } from 'node:util';
import type { Mailer } from '../../server/src/mail/mailer.ts';

/** Prints a mail's code or, if it has none, its whole text. */
export function printingMailer(): Mailer {
  return {
    send({ to, subject, text }) {
      const code = /^\d{6}$/m.exec(text)?.[0];
      console.log(`Mail to ${to}: ${subject}: ${code ? styleText('bold', code) : `\n${text}`}`);
      return Promise.resolve();
    },
  };
}

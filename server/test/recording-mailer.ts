import type { Mail, Mailer } from '../src/mail/mailer.ts';

export class RecordingMailer implements Mailer {
  readonly sent: Mail[] = [];
  isDown = false;

  send(mail: Mail): Promise<void> {
    if (this.isDown) return Promise.reject(new Error(`450 Cannot deliver to <${mail.to}>`));

    this.sent.push(mail);
    return Promise.resolve();
  }

  /** The code in the newest mail to this address. */
  codeFor(email: string): string {
    const code = this.sent.findLast((mail) => mail.to === email)?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}.`);
    return code;
  }
}

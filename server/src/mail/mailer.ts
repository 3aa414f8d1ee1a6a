export type Mail = {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  messageId?: string;
};

export type Mailer = {
  /** Rejects unless the mail was taken for delivery. */
  send(mail: Mail): Promise<void>;
};

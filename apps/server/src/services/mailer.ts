export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves to 'rejected' if the mail server refuses `mail.to`. Rejects on any other failure. */
  send(mail: Mail): Promise<'sent' | 'rejected'>;
}

import nodemailer from 'nodemailer';
import type { Mailer } from '../services/mailer';

// A member waits for the response, and nodemailer's own timeouts are minutes long.
const smtpTimeoutMs = 8000;

interface SmtpError {
  command?: string;
  responseCode?: number;
}

/** `smtpUrl` is `smtps://user:password@host` for TLS, or `smtp://…` for STARTTLS. */
export function createSmtpMailer(settings: { smtpUrl: string; from: string }): Mailer {
  const url = new URL(settings.smtpUrl);
  const isLoopback = ['localhost', '127.0.0.1'].includes(url.hostname);
  const transport = nodemailer.createTransport({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    // A sign-in code must not cross a network as plain text.
    requireTLS: !isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: smtpTimeoutMs,
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: settings.from });
        return 'sent';
      } catch (error) {
        const { command, responseCode = 0 } = error as SmtpError;
        if (command === 'RCPT TO' && responseCode >= 500) return 'rejected';
        throw error;
      }
    },
  };
}

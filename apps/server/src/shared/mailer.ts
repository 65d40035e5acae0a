import { createTransport } from 'nodemailer';

/** Short enough for the app, which waits 15 s, to receive `mail_unavailable`. */
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 8000,
  socketTimeout: 10_000,
};

export interface MailMessage {
  /** Exactly one address. */
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  return {
    async sendMail({ to, subject, text }) {
      // nodemailer would parse a plain string as a list of addresses.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}

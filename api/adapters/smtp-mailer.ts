import { createTransport } from "nodemailer";
import type { Mailer } from "../services/ports";

// An owner is watching a spinner, and nodemailer's own limits run to minutes.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(TIMEOUTS)) url.searchParams.set(name, String(ms));
  const transport = createTransport(url.href, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

import { html } from "@wagday/core";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { page } from "../../api/pages/layout";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  link?: string;
  code?: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject = "", text = "", html: body } = await simpleParser(stream);
      const mail = {
        to: session.envelope.rcptTo[0]!.address,
        subject,
        text,
        html: body || "",
        link: /https?:\S+/.exec(text)?.[0],
        code: /: ([A-Z0-9]{6})$/m.exec(text)?.[1],
      };
      mails.unshift(mail);
      onMail?.(mail);
      done();
    },
  });
  // A sender that hangs up is its own affair.
  smtp.on("error", () => {});
  const server = smtp.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((closed) => smtp.close(() => closed())),
  };
}

export const inboxPage = (mails: ReceivedMail[]): string =>
  page(
    "Dev inbox",
    html`<p class="soft">Every mail that the dev API sends lands here. Reload for new ones.</p>
      ${mails.map(
        (mail) =>
          html`<article class="card">
            <strong>${mail.subject}</strong>
            <div class="soft">To ${mail.to}</div>
            <p class="code">${mail.code}</p>
            ${mail.link && html`<a class="button" href="${mail.link}">Follow the link</a>`}
            <details>
              <summary>See the mail</summary>
              <iframe
                title="${mail.subject}"
                sandbox
                srcdoc="${mail.html}"
                style="width:100%;height:560px;border:0"
              ></iframe>
            </details>
          </article>`,
      )}`,
  );

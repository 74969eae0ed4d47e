import { html, LIMITS, type Markup } from "@wagday/core";
import type { Mail } from "../services/ports";

const LASTS = `It works once, for ${LIMITS.linkMinutes} minutes.`;
const NOT_YOU = "If you didn’t ask for this, ignore this email and nothing will happen.";

// Mail clients drop style sheets, so every style is inline.
const letter = (heading: string, body: Markup, code: string): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="margin:0;padding:24px 12px;background:#F3F1EB">
        <div
          style="max-width:420px;margin:auto;padding:32px 24px;border-radius:30px;background:#FFFFFF;color:#1D1D1D;text-align:center;font:16px/24px Poppins,Helvetica,Arial,sans-serif"
        >
          <p style="margin:0;color:#067023;font-weight:600">Wagday</p>
          <h1 style="margin:8px 0 16px;font-size:24px;line-height:32px">${heading}</h1>
          ${body}
          <p
            style="padding:14px;border-radius:16px;background:#F3F1EB;font:600 28px/36px Menlo,Consolas,monospace;letter-spacing:6px"
          >
            ${code}
          </p>
          <p style="margin:0;color:#535353;font-size:13px;line-height:18px">${LASTS} ${NOT_YOU}</p>
        </div>
      </body>
    </html>`.markup;

export const signInMail = (link: string, code: string): Omit<Mail, "to"> => ({
  subject: "Sign in to Wagday",
  text: [
    "Open this link on your phone to sign in to Wagday:",
    link,
    `Reading this somewhere else? Type this code in the app: ${code}`,
    `${LASTS} ${NOT_YOU}`,
  ].join("\n\n"),
  html: letter(
    "Your sign-in link",
    html`<p>Tap the button on the phone that has Wagday.</p>
      <a
        href="${link}"
        style="display:block;padding:16px;border-radius:20px;background:#077D27;color:#FFFFFF;font-size:18px;font-weight:600;text-decoration:none"
        >Sign in to Wagday</a
      >
      <p>Reading this somewhere else? Type this code in the app.</p>`,
    code,
  ),
});

const STILL_BILLED =
  "Deleting your account doesn’t cancel a subscription. Cancel that in the App Store or Google Play.";

/** It has no link, so that no stray tap can delete anything. */
export const deleteAccountMail = (code: string): Omit<Mail, "to"> => ({
  subject: "Delete your Wagday account",
  text: [
    `To delete your Wagday account for good, type this code on the page where you asked: ${code}`,
    STILL_BILLED,
    `${LASTS} ${NOT_YOU}`,
  ].join("\n\n"),
  html: letter(
    "Delete your account",
    html`<p>${STILL_BILLED}</p>
      <p>To delete your account for good, type this code on the page where you asked.</p>`,
    code,
  ),
});

import { html } from "@wagday/core";
import { page } from "./layout";

/** Shown when a link opens in a browser, or in a mail scanner. It uses nothing up. */
export const signInPage = (appUrl: string, token: string): string =>
  page(
    "Nearly there",
    html`<p>Open the app to finish signing in.</p>
      <a class="button" href="${appUrl}sign-in?token=${encodeURIComponent(token)}">Open Wagday</a>
      <p class="soft">
        Is Wagday on another device? Type the code from the same email into the app there.
      </p>`,
  );

/** It doesn't look the code up, so it tells a stranger nothing. */
export const invitePage = (appUrl: string, code: string): string =>
  page(
    "You’re invited",
    html`<p>Someone would like to share their dog’s care with you in Wagday.</p>
      <a class="button" href="${appUrl}invite?code=${encodeURIComponent(code)}">Open Wagday</a>
      <p class="soft">
        New to Wagday? Install it, sign in, choose “I have an invite” and type this code.
      </p>
      <p class="card code">${code}</p>`,
  );

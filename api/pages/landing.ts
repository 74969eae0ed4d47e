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

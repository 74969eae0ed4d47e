import { html, LIMITS, type Markup } from "@wagday/core";
import { page } from "./layout";

const CANCEL_IN_STORE = html`<p class="card">
  <strong>Deleting your account doesn’t cancel a subscription.</strong> To stop paying, cancel it in
  the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>`;

const faultNote = (fault?: string): Markup | null =>
  fault ? html`<p class="notice" role="alert">${fault}</p>` : null;

export const addressPage = (email = "", fault?: string): string =>
  page(
    "Delete your account",
    html`<p>
        This removes your account, your dogs, their records and their photos for good, and signs out
        every phone. A dog that you share stays with its other people. To keep a copy, first export
        your data from Settings in the app.
      </p>
      ${CANCEL_IN_STORE}
      <form method="post" action="/delete-account">
        <label for="email">The email address that you sign in with</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required
          value="${email}"
        />
        ${faultNote(fault)}
        <button class="button">Email me a code</button>
      </form>`,
  );

export const codePage = (email: string, fault?: string): string =>
  page(
    "Check your email",
    html`<p>We sent a code to <strong>${email}</strong>. It lasts ${LIMITS.linkMinutes} minutes.</p>
      ${CANCEL_IN_STORE}
      <form method="post" action="/delete-account/confirm">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">The ${LIMITS.codeLength}-character code</label>
        <input
          id="code"
          name="code"
          autocomplete="one-time-code"
          autocapitalize="characters"
          spellcheck="false"
          required
        />
        ${faultNote(fault)}
        <button class="button destructive">Delete my account for good</button>
      </form>
      <p><a href="/delete-account">Ask for a new code</a></p>`,
  );

export const deletedPage = (email: string): string =>
  page(
    "Account deleted",
    html`<p>
        Wagday now holds no account for <strong>${email}</strong>. A phone that was signed in clears
        itself the next time it opens Wagday online.
      </p>
      ${CANCEL_IN_STORE}`,
  );

import { html, LIMITS, TRIAL_DAYS } from "@wagday/core";
import { page } from "./layout";

export const termsPage: string = page(
  "Terms of use",
  html`<p>Wagday helps you look after your dog. By using it, you agree to these terms.</p>

    <h2>Wagday is not a vet</h2>
    <p>
      Routines, portions and scan results are general guidance, not a diagnosis or treatment. A scan
      can miss things. If you’re worried about your dog, phone a vet, and follow their advice and a
      medicine’s label over anything in the app. A phone can delay or drop a reminder, so don’t rely
      on one alone for a dose that matters.
    </p>

    <h2>Your account</h2>
    <p>
      Anyone who can read your email can sign in as you, so keep it safe. You can delete your
      account at any time, in Settings or <a href="/delete-account">on the web</a>.
    </p>

    <h2>The trial</h2>
    <p>
      Wagday is free for ${TRIAL_DAYS} days from your first sign-in, and nothing is charged when the
      trial ends. After it, ticking tasks, scanning and adding things need a subscription. You can
      always read, export and delete your records, and your reminders carry on.
    </p>

    <h2>Subscriptions</h2>
    <p>
      Plans are monthly or annual. The App Store or Google Play shows the price before you buy,
      charges your store account, and renews the plan automatically until you cancel it there.
      Cancel at least 24 hours before a renewal, and you keep the time that you’ve paid for.
      Deleting the app or your account doesn’t cancel a subscription.
    </p>
    <p>
      A subscription unlocks one Wagday account, on all its phones. Refunds are handled by the
      store, and a refunded plan ends.
    </p>

    <h2>What you add</h2>
    <p>
      Your records and photos stay yours. You let us store and process them to run Wagday, as the
      <a href="/privacy">privacy policy</a> describes. Everyone who shares a dog can see and change
      its records, so invite only people you trust.
    </p>

    <h2>Fair use</h2>
    <p>
      Add only what you have the right to use, and don’t disrupt the service or try to reach other
      people’s records. An account holds up to ${LIMITS.dogsPerOwner} dogs, and can run
      ${LIMITS.scansPerDay} scans and upload ${LIMITS.uploadsPerDay} photos a day.
    </p>

    <h2>Our responsibility</h2>
    <p>
      We can’t promise that Wagday is always available or free of mistakes. As far as the law
      allows, it is provided as it is. Nothing here limits your rights as a consumer.
    </p>

    <h2>Questions</h2>
    <p>Use the developer contact on Wagday’s page in the App Store or Google Play.</p>`,
);

import { html, LIMITS } from "@wagday/core";
import { UNCLAIMED_DAYS } from "../services/photos";
import { page } from "./layout";

/** Each sentence states what the code does. Change it with the code. */
export const privacyPage: string = page(
  "Privacy policy",
  html`<p>
      Wagday keeps what it needs to look after your dog across your phones. It has no adverts,
      analytics or trackers, doesn’t read your location or contacts, and sells nothing about you.
    </p>

    <h2>What our server keeps</h2>
    <ul>
      <li>
        <strong>Your account:</strong> your email address, when you joined, your first name if you
        give one, and settings such as units and notification times.
      </li>
      <li>
        <strong>Your dogs:</strong> their profiles and photos, your vet’s name and phone numbers,
        routines, care, measurements and recaps, with who did what and when.
      </li>
      <li>
        <strong>Health records:</strong> medicines and doses, vaccines, and notes with their photos.
      </li>
      <li>
        <strong>Scans:</strong> the photos, results and answers that you save. If you report a
        result, we keep it and your reason for us to read, without the photo.
      </li>
      <li>
        <strong>Your plan:</strong> the store, its reference for the purchase, the plan, its state
        and its end date. We never see your payment details.
      </li>
      <li>
        <strong>For security:</strong> sign-in links, codes and sessions, kept only as hashes. A
        link or code lasts ${LIMITS.linkMinutes} minutes, and is cleared with the address that it
        went to about an hour later. To limit abuse, we count requests for about a day at most,
        under a hash of your account, email address or IP address.
      </li>
    </ul>
    <p>
      The server’s log holds each request’s time, path and outcome, and any faults. It doesn’t hold
      your records or your IP address.
    </p>

    <h2>Photos</h2>
    <p>
      Wagday sees only the photos that you take or choose in it. The server strips their location
      and other metadata, and serves them only to you and the dog’s other people. A photo that is
      never saved to a record is removed after about ${UNCLAIMED_DAYS} days.
    </p>
    <p>
      A scan sends the photo and the body area to an AI model that we host, with no name, address or
      other record. Wagday doesn’t train models on your photos.
    </p>

    <h2>Who else sees anything</h2>
    <ul>
      <li>
        <strong>People who share a dog with you</strong> see its records and photos, your first
        name, and what you did for it. They don’t see your email address or your other dogs. Someone
        you invite sees your first name and which dogs the invite is for.
      </li>
      <li>
        <strong>Apple or Google</strong> gets a random account number with your purchase, and we ask
        them whether it is still paid.
      </li>
      <li><strong>Our mail provider</strong> gets your address and the emails that we send you.</li>
    </ul>

    <h2>On your phone</h2>
    <p>
      The app keeps a copy of your records so that it works offline, and schedules reminders on the
      phone itself. Signing out clears both.
    </p>

    <h2>Exporting and deleting</h2>
    <p>
      We keep your records until you delete them. With or without a plan, you can export them in
      Settings, and delete your account there or <a href="/delete-account">on the web</a>.
    </p>
    <p>
      Deleting removes your account, dogs, records and photos from the server straight away. A
      backup made before then holds them until it is discarded. A shared dog stays with its other
      people, along with the records and photos that you added to it, without your name. We keep the
      hash of each session, tied to nobody, so that your phones know to clear themselves. A
      subscription must be cancelled in the store.
    </p>

    <h2>Questions</h2>
    <p>Use the developer contact on Wagday’s page in the App Store or Google Play.</p>`,
);

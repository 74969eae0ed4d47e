import { photo } from "../support/photos";
import { expect, test } from "./phone";

async function setAnalyzer(phone, mode) {
  await phone.settled();
  const { dogs } = await phone.onServer();
  await phone.page.request.post("/dev/analyzer", { data: { dogId: dogs[0].id, mode } });
}

const urgency = (phone) => phone.page.getByRole("img", { name: /^Urgency: / });
const answerYes = (phone, question) =>
  phone.page.getByRole("radio", { name: "Yes" }).nth(question).click();
const earRows = (phone) => phone.page.getByRole("button", { name: /^Ears scan\./ });

test("acceptance 8: an offline ear photo is kept as a draft, and Retry gives its result", async ({
  phone,
}) => {
  await phone.startWithDog();
  await phone.goOffline();
  await phone.scan("Ears");
  await phone.sees("Scans need a connection");
  await phone.audit("scan-offline");

  await phone.page.reload();
  await phone.tab("Scan");
  await phone.tap(/^Ears scan\. Draft/);
  await phone.audit("scan-draft");
  await phone.goOnline();
  await phone.tap("Retry");
  await expect(urgency(phone)).toHaveAccessibleName("Urgency: Monitor");
  await phone.sees("not a diagnosis");
  await phone.sees(/sample/i);
  await phone.audit("scan-result");
  await phone.tap("Save to history");
  await expect(earRows(phone)).toHaveAccessibleName(/Monitor.*pale wax/);
});

test("acceptance 9: with the camera denied, the explanation offers the gallery and Settings", async ({
  phone,
}) => {
  await phone.startWithDog();
  await phone.tab("Scan");
  await phone.tap("Paws");
  await phone.sees("The camera is switched off");
  await expect(phone.button("Open Settings")).toBeVisible();
  await phone.audit("camera-denied");
  await phone.pickPhoto(
    "Choose from gallery",
    await photo({ width: 4000, height: 3000 }).toBuffer(),
  );
  await expect(urgency(phone)).toBeVisible();
});

test("a failed upload, a malformed answer, Cancel and a timeout all keep the one photo", async ({
  phone,
}) => {
  await phone.page.clock.install();
  await phone.startWithDog();
  await setAnalyzer(phone, "malformed");
  await phone.page.route("**/media", (route) => route.abort(), { times: 1 });
  await phone.scan();
  await phone.sees("The photo didn’t upload");
  await phone.tap("Retry");
  await phone.sees("We couldn't read this photo, try better light.");

  await setAnalyzer(phone, "delayed");
  await phone.tap("Retry");
  await phone.audit("analysing");
  await phone.tap("Cancel");
  await phone.tap("Retry");
  await phone.sees("Taking a careful look");
  await phone.page.clock.fastForward(30_000);
  await phone.sees("That took too long");

  await setAnalyzer(phone, "canned");
  await phone.tap("Retry");
  await expect(urgency(phone)).toBeVisible();
  await phone.page.reload();
  await phone.tab("Scan");
  await expect(earRows(phone)).toHaveAccessibleName(/Not saved/);
});

test("with no dog in the photo there is no urgency, until a warning sign sets one, offline too", async ({
  phone,
}) => {
  await phone.startWithDog();
  await setAnalyzer(phone, "no-dog");
  await phone.scan();
  await phone.sees("What we noticed");
  await expect(urgency(phone)).toHaveCount(0);
  await phone.audit("scan-no-dog");

  await phone.goOffline();
  await answerYes(phone, 0);
  await expect(urgency(phone)).toHaveAccessibleName("Urgency: Consider vet");
  await phone.audit("warning-signs");
  await phone.tap("Take another photo");
  await phone.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await phone.tap("Take photo");
  await phone.tap("Keep for later");
  await expect(urgency(phone)).toHaveAccessibleName("Urgency: Consider vet");
  await answerYes(phone, 2);
  await phone.sees("Call a vet now for any of these");
});

test("history filters by area, compares two scans, reports one and deletes it", async ({
  phone,
}) => {
  await phone.signInAsSample();
  await phone.tab("Scan");
  await phone.audit("scan");
  await phone.tap("See all scans");
  await phone.audit("scan-history");
  await phone.choose("Ears");
  await expect(phone.page.getByRole("button", { name: /^\w+ scan\./ })).toHaveCount(2);
  await earRows(phone).first().click();
  await phone.tap("Compare with another");
  await expect(phone.page.locator("img[alt^='Your photo of'][src^='blob:']")).toHaveCount(2);
  await phone.audit("compare");
  await phone.tap("Back");

  await phone.tap("Report this result");
  await phone.type("What seemed wrong?", "That is her paw.");
  await phone.tap("Send report");
  await phone.sees("Your report was sent.");
  await phone.tap(/^Delete the ears scan/);
  await phone.tap("Delete scan");
  await expect(earRows(phone)).toHaveCount(1);
});

test("Worried? works offline, and one tap calls the saved number", async ({ phone }) => {
  await phone.startWithDog();
  await phone.goOffline();
  await phone.tap("Worried?");
  await phone.tap("Add your vet’s numbers");
  await phone.type("Practice name", "Elm Street Vets");
  await phone.type("Phone", "ask at the desk");
  await phone.tap("Save numbers");
  await phone.sees("Enter one phone number");
  await phone.type("Phone", "+44 (0)20 7946-0123");
  await phone.type("Out-of-hours phone", "020 7946 0999");
  await phone.tap("Save numbers");
  await phone.audit("worried");

  const dialling = phone.page.evaluate(
    () =>
      new Promise((resolve) =>
        navigation.addEventListener(
          "navigate",
          (event) => (event.preventDefault(), resolve(event.destination.url)),
        ),
      ),
  );
  await phone.tap("Call Elm Street Vets");
  expect(await dialling).toBe("tel:+442079460123");
  await phone.tap("Ate something that may be toxic");
  await phone.sees("xylitol");
  await phone.audit("poisons");
});

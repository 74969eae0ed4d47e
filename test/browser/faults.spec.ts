import { expect, test } from "./phone";

/** Makes SQLite's commits fail, as a full disk does. */
const setDiskFull = (phone, isFull) =>
  phone.page.evaluate((full) => {
    const post = (window.realPost ??= Worker.prototype.postMessage);
    Worker.prototype.postMessage = function (message) {
      if (full && message.data?.source === "COMMIT") throw new Error("database or disk is full");
      post.call(this, message);
    };
  }, isFull);

test("a write that storage refuses is reported, and never shown as saved", async ({ phone }) => {
  await phone.startWithDog();
  await phone.settled();
  await setDiskFull(phone, true);
  await phone.box("Breakfast").click();
  await phone.sees("That wasn’t saved.");
  await expect(phone.box("Breakfast")).not.toBeChecked();

  await phone.tap("Add your own task");
  await phone.type("Title", "Wash her blanket");
  await phone.tap("Add to routine");
  await expect(phone.page.getByRole("dialog")).toContainText("That wasn’t saved.");

  await setDiskFull(phone, false);
  await phone.tap("Add to routine");
  await expect(phone.box("Wash her blanket")).toBeVisible();
  await phone.page.reload();
  await expect(phone.page.getByRole("checkbox", { name: "Wash her blanket" })).toHaveCount(1);
  await expect(phone.box("Breakfast")).not.toBeChecked();
});

test("a screen that throws shows a calm page with a way back", async ({ phone }) => {
  await phone.signInAsSample();
  await phone.tap("Maple’s profile");
  await phone.tap("Health journal");
  await phone.page.evaluate('window.normalize = "".normalize; String.prototype.normalize = null');
  await phone.type("Search the journal", "ears");
  await phone.sees("Everything you saved is safe on this phone.");
  await phone.page.evaluate("void (String.prototype.normalize = window.normalize)");
  await phone.audit("crash");
  await phone.tap("Back to Today");
  await phone.tick("Breakfast");
  await phone.settled();
});

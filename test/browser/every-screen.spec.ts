import { doubleText, layoutFaults } from "./layout";
import { expect, newEmail, test } from "./phone";

const NAME = "Wolfeschlegelsteinhausenberger";

for (const [width, height, hasLargeText] of [
  [320, 568, true],
  [320, 568, false],
  [430, 932, false],
]) {
  test.describe(`${width} wide${hasLargeText ? ", text at 200%" : ""}`, () => {
    test.use({ viewport: { width, height }, contextOptions: { reducedMotion: "reduce" } });

    test("with ten dogs and a 30-character name, nothing is clipped or too small to tap", async ({
      phone,
    }) => {
      test.slow();
      async function check(name, ...taps) {
        for (const label of taps) await phone.tap(label);
        await phone.page.waitForTimeout(400);
        if (process.env.SHOTS)
          await phone.page.screenshot({
            path: `${process.env.SHOTS}/${width}${hasLargeText ? "-large" : ""}-${name}.png`,
          });
        expect.soft(await phone.page.evaluate(layoutFaults), name).toEqual([]);
        if (width === 430) await phone.audit(name, ["light"]);
      }
      if (hasLargeText) await phone.page.addInitScript(doubleText);
      await phone.page.context().grantPermissions(["camera"]);

      await phone.page.goto("/");
      await check("tour");
      await check("sign-in", "Skip");
      await phone.signIn(newEmail(), "/dev/sample-owner?dogs=10");
      await phone.settled();
      await phone.editDog();
      await phone.type("Name", NAME);
      await check("dog-form");
      await check("breeds", /^Breed, /);
      await check("suggestions", "Close", /^Save /);
      await phone.confirmIdeas();
      await check("today");
      await check("task", /^Breakfast\./);
      await check("food", "Change the bag’s figures");
      await check("worried", "Cancel", "Back", "Worried?");
      await check("profile", "Close", `${NAME}’s profile`);
      await check("journal", "Health journal");
      await check("medicine", "Add an entry", "Medicine");
      await check("shape", "Cancel", "Add an entry", "Body shape");
      await check("vet-summary", "Cancel", "Make a vet summary");
      await check("care-item", "Back", "Back", "Back", /^Nail trim\./);
      await phone.tap("Back");

      await phone.tab("Scan");
      await check("scan");
      await check("history", "See all scans");
      await check("saved-scan", /^Ears scan\./);
      await check("compare", "Compare with another");
      await check("camera", "Back", "Back", "Back", "Teeth");
      await phone.tap("Take photo");
      await phone.sees("What we noticed");
      await check("result");
      await phone.tap("Back");

      await phone.tab("Calendar");
      await check("calendar");
      await check("add-care", "Add care");
      await phone.tap("Cancel");
      await phone.tab("Recap");
      await check("recap");
      await phone.tab("Settings");
      await check("settings");
      await check("household", /^Household/);
      await check("invite", "Invite someone");
      await check("join", "Cancel", "I have an invite");
      await check("times", "Back", "Back", /^Quiet hours/);
      await check("paywall", "Back", "See plans");
      await check("credits", "Close", "Credits");
      await check("export", "Back", "Export");
      await phone.tap("Close");
      await phone.tab("Today");
      await check("dose", "Switch to Otis", /^Heart tablet\./);
      await check("breaths", "Back", /^Resting breath count/, "Count breaths");
    });
  });
}

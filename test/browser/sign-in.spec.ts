import { expect, newEmail, test } from "./phone";

async function askForLink(phone, typed) {
  await phone.type("Email", typed);
  await phone.tap("Email me a link");
  await phone.sees("Check your email");
  return phone.mailTo(typed.trim().toLowerCase());
}

async function skipTour(phone) {
  await phone.page.goto("/");
  await phone.tap("Skip");
}

test("acceptance 1: a fresh install takes the tour once, signs in and sees Add Dog", async ({
  phone,
}) => {
  await phone.page.goto("/");
  await phone.sees("A day built around");
  await phone.audit("tour-1");
  for (const card of [2, 3, 4]) {
    await phone.tap("Next");
    await expect(phone.find("img", `Card ${card} of 4`)).toBeVisible();
  }
  await expect(phone.text("Your vet knows your dog best.")).toBeInViewport();
  await phone.audit("tour-4");
  await phone.tap("Done");
  await phone.audit("sign-in");

  const mail = await askForLink(phone, newEmail());
  await phone.audit("sign-in-sent");
  await phone.page.goto(mail.link);
  await phone.audit("landing");
  await phone.find("link", "Open Wagday").click();
  await expect(phone.find("heading", "Add your dog")).toBeVisible();
  await phone.audit("add-dog-blank");

  await phone.page.reload();
  await phone.sees("Add your dog to build a routine.");
  await phone.audit("today-empty");
  await phone.tab("Settings");
  await phone.tap(/^Sign out,/);
  await phone.tap("Sign out");
  await phone.sees("Welcome to Wagday");
  await phone.lacks("A day built around");
});

test("the tour's cards can be swiped", async ({ phone }) => {
  await phone.page.goto("/");
  await phone.sees("A day built around");
  await phone.page.mouse.move(360, 130);
  await phone.page.mouse.down();
  await phone.page.mouse.move(30, 130, { steps: 12 });
  await phone.page.mouse.up();
  await expect(phone.find("img", "Card 2 of 4")).toBeVisible();
});

test("the code signs in however it is typed, after a wrong try", async ({ phone }) => {
  await skipTour(phone);
  await phone.type("Email", "alex@");
  await phone.tap("Email me a link");
  await phone.sees("Enter an email address");

  const { code } = await askForLink(phone, ` ${newEmail().toUpperCase()} `);
  await phone.type("Code", "000000");
  await phone.tap("Sign in");
  await phone.sees("That code doesn’t match.");
  await phone.type("Code", ` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await phone.tap("Sign in");
  await expect(phone.field("Birthday or age")).toBeVisible();
});

test("a link works while the app is running, and only once", async ({ phone, secondPhone }) => {
  await skipTour(phone);
  const { link } = await askForLink(phone, newEmail());
  const inApp = `/#/sign-in${new URL(link).search}`;
  await phone.page.goto(inApp);
  await expect(phone.field("Birthday or age")).toBeVisible();

  await secondPhone.page.goto(inApp);
  await secondPhone.sees("Link expired");
  await secondPhone.audit("link-expired");
});

test("offline, sign-in asks for a connection", async ({ phone }) => {
  await skipTour(phone);
  await phone.goOffline();
  await phone.type("Email", newEmail());
  await phone.tap("Email me a link");
  await phone.sees("Connect to sign in");
});

test("a token that a reinstall left in the keystore signs nobody in", async ({ phone }) => {
  await phone.signIn();
  await phone.page.goto("/health");
  await phone.page.evaluate(() => localStorage.removeItem("preferences"));
  await phone.page.goto("/");
  await phone.tap("Skip");
  await phone.page.reload();
  await phone.sees("Welcome to Wagday");
});

test("the sample owner is one press away", async ({ phone }) => {
  await phone.page.goto("/");
  await phone.tap("Sample owner");
  await expect(phone.button("Switch to Otis")).toBeVisible();
  await phone.sees("Coming up");
});

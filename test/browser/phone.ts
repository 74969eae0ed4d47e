import { AxeBuilder } from "@axe-core/playwright";
import { expect, test as base } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { WEB_BUILD } from "../../dev/tools/expo";

export { expect };

export const newEmail = () => `owner-${randomUUID().slice(0, 8)}@example.com`;
export const dayFromToday = (days) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** One browser, used as an owner uses a phone: by what is on the screen. */
export class Phone {
  errors = [];

  constructor(public page) {
    page.on("pageerror", (error) => this.errors.push(error.stack));
  }

  find = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
  button = (name) => this.find("button", name);
  box = (name) => this.find("checkbox", name);
  field = (label) =>
    this.page.getByLabel(label, { exact: true }).and(this.page.locator("input, textarea")).last();
  text = (words) => this.page.getByText(words).filter({ visible: true });
  tap = (name) => this.button(name).click();
  choose = (name) => this.find("radio", name).click();
  type = (label, text) => this.field(label).fill(text);
  tab = (name) => this.find("tab", name).click();
  sees = (words) => expect(this.text(words).first()).toBeVisible();
  lacks = (words) => expect(this.text(words)).toHaveCount(0);

  async tick(name) {
    await this.box(name).click();
    await expect(this.box(name)).toBeChecked();
  }

  async post(path, data) {
    return (await this.page.request.post(path, { data })).json();
  }

  /** What the server holds for whoever is signed in here. */
  async onServer() {
    const { token } = await this.page.evaluate(() => JSON.parse(localStorage.keystore));
    const reply = await this.page.request.post("/sync", {
      data: {},
      headers: { authorization: `Bearer ${token}` },
    });
    return reply.json();
  }

  async mailTo(email) {
    const mails = await (await this.page.request.get("/dev/inbox.json")).json();
    return mails.find(({ to }) => to === email);
  }

  /** Opens a sign-in link, as a cold start would. */
  async signIn(email = newEmail(), route = "/dev/login") {
    const { token } = await this.post(route, { email });
    await this.page.goto(`/#/sign-in?token=${token}`);
    await this.sees(/Add your dog|\d+ of \d+ done/);
    return email;
  }

  async signInAsSample() {
    const email = await this.signIn(newEmail(), "/dev/sample-owner");
    await this.settled();
    return email;
  }

  async pickBreed(name, via = /^Breed, /) {
    await this.tap(via);
    await this.type("Search breeds", name);
    await this.tap(name);
  }

  async fillDog({
    name = "Maple",
    age = "3 years",
    weight = "12",
    sex = "Female",
    breed = "Beagle",
  } = {}) {
    await this.type("Name", name);
    await this.type("Birthday or age", age);
    await this.type("Weight", weight);
    await this.choose(sex);
    await this.pickBreed(breed);
  }

  async saveDog(without = []) {
    await this.tap(/^Save /);
    for (const idea of without) await this.find("switch", idea).click();
    await this.confirmIdeas();
  }

  async confirmIdeas() {
    await this.tap(/^(Build|Update) h\w+ routine/);
    await this.sees(/\d+ of \d+ done/);
  }

  async startWithDog(dog, without) {
    const email = await this.signIn();
    await this.fillDog(dog);
    await this.saveDog(without);
    return email;
  }

  async editDog(name = "Maple") {
    await this.tap(`${name}’s profile`);
    await this.tap(`Edit ${name}`);
  }

  /** Does something in the dev panel. */
  async inPanel(work) {
    await this.tap("Dev panel");
    const result = await work();
    await this.tap("Close");
    return result;
  }

  /** Expects how many scheduled reminders match, as "title. body. day time". */
  hasReminders = (pattern, count) =>
    this.inPanel(async () => {
      await this.sees(/reminders? scheduled/);
      await expect(
        this.page.getByRole("dialog").getByRole("button", { name: pattern }),
      ).toHaveCount(count);
    });

  /** Starts the app afresh on another day. */
  async reopenOn(day, time = "09:30") {
    await this.page.clock.setSystemTime(`${day}T${time}:00Z`);
    await this.page.reload();
  }

  async pickPhoto(via, buffer) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(via);
    await (await chooser).setFiles({ name: "dog.jpg", mimeType: "image/jpeg", buffer });
  }

  async scan(area = "Ears") {
    await this.page.context().grantPermissions(["camera"]);
    await this.tab("Scan");
    await this.tap(area);
    await this.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    await this.tap("Take photo");
  }

  /** Airplane mode. The app's own files still load, as they do from a phone's storage. */
  async goOffline() {
    await this.page.context().setOffline(true);
    await this.page.context().route(/^http/, (route) => {
      const path = join(
        WEB_BUILD,
        new URL(route.request().url()).pathname.replace(/\/$/, "/index.html"),
      );
      return existsSync(path) ? route.fulfill({ path }) : route.abort();
    });
  }

  async goOnline() {
    await this.page.context().unrouteAll();
    await this.page.context().setOffline(false);
  }

  resume = () => this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  /** Waits for a sync that has nothing to send and brings nothing. */
  async settled() {
    const quiet = this.page.waitForResponse(async (response) => {
      if (!response.url().endsWith("/sync") || response.request().postDataJSON().changes.length > 0)
        return false;
      const reply = await response.json().catch(() => null);
      return reply?.dogs.every(({ records }) => records.length === 0);
    });
    const nudging = setInterval(() => this.resume().catch(() => {}), 300);
    await quiet.finally(() => clearInterval(nudging));
  }

  /** axe finds nothing here, in light or dark. With SHOTS set, it also keeps both pictures there. */
  async audit(name, schemes = ["dark", "light"]) {
    for (const colorScheme of schemes) {
      await this.page.emulateMedia({ colorScheme });
      // Colours are judged once sheets and fades have come to rest.
      await this.page.waitForTimeout(colorScheme === "dark" ? 600 : 100);
      if (process.env.SHOTS)
        await this.page.screenshot({ path: join(process.env.SHOTS, `${name}-${colorScheme}.png`) });
      const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
      expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}

export const test = base.extend({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.errors).toEqual([]);
  },
  secondPhone: async ({ browser }, provide) => {
    const phone = new Phone(await (await browser.newContext()).newPage());
    await provide(phone);
    expect(phone.errors).toEqual([]);
    await phone.page.context().close();
  },
});

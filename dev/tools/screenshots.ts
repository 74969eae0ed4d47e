import { chromium } from "@playwright/test";
import sharp from "sharp";
import { chromiumOptions, PHONE } from "./chromium";
import { buildForWeb, WEB_BUILD } from "./expo";
import { startStack } from "./stack";

const SCALE = 1.5;
const SHOTS: [scheme: "light" | "dark", presses: string[]][] = [
  ["light", []],
  ["light", ["Scan"]],
  ["light", ["Calendar"]],
  ["dark", ["Recap"]],
  ["dark", ["Maple’s profile", "Health journal"]],
];

await buildForWeb();
const stack = await startStack(WEB_BUILD);
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE });
const press = (label: string): Promise<void> =>
  page.locator(`[aria-label="${label}"]:not([aria-hidden=true] *)`).click();

await page.goto(stack.url);
await press("Sample owner");
await page.addStyleTag({ content: "aside { display: none !important }" });
await press("Breakfast");
await page.waitForTimeout(4500);

const pictures: Buffer[] = [];
for (const [colorScheme, presses] of SHOTS) {
  await page.emulateMedia({ colorScheme });
  for (const label of presses) await press(label);
  await page.waitForTimeout(1500);
  pictures.push(await page.screenshot());
}
await sharp(pictures, { join: { across: pictures.length, shim: 24, background: "#E4E4E4" } })
  .png({ palette: true })
  .toFile("docs/screens.png");
await browser.close();
await stack.close();

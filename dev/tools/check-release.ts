import { readFileSync } from "node:fs";
import { builtBundles } from "./bundles";

// What the stand-ins and test logins leave in any bundle that holds them.
const DEV_MARKS = ["/dev/", "stand-in:", "Sample owner", "sample result"];

for (const path of ["api/dist/server.js", ...builtBundles().map(({ bytecode }) => bytecode)]) {
  const built = readFileSync(path);
  const found = DEV_MARKS.filter((mark) => built.includes(mark));
  if (found.length > 0) throw new Error(`${path} holds ${found.join(", ")}.`);
  if (!built.includes("/auth/verify")) throw new Error(`${path} can't be searched for text.`);
}
console.log("The production bundles hold no stand-in or test login.");

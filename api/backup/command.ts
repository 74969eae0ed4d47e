import { resolve } from "node:path";

export function setting(name: "DATABASE_URL" | "MEDIA_DIR"): string {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`${name} is missing.`);
  return value;
}

/** npm runs a script in the project's root, but a relative path means where it was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? "", path);

/** Prints what `work` resolves to, or else why it failed, without a stack. */
export async function runCommand(name: string, work: () => Promise<string>): Promise<void> {
  try {
    console.log(await work());
  } catch (error) {
    console.error(`The ${name} failed: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

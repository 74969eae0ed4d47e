import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";

type Tool = "pg_dump" | "pg_restore" | "psql";

export async function runTool(tool: Tool, args: string[], env = process.env): Promise<void> {
  await promisify(execFile)(tool, args, { env }).catch(({ code, stderr }: ExecFileException) => {
    if (code === "ENOENT")
      throw new Error(`${tool} is missing. Install PostgreSQL's client tools.`);
    throw new Error(stderr?.trim() || `${tool} was stopped.`);
  });
}

/** Any user of a machine can read its command lines, so the password goes in the environment. */
export function runOnDatabase(tool: Tool, databaseUrl: string, args: string[]): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error("DATABASE_URL must look like postgres://user:password@localhost:5432/wagday");
  }
  const url = new URL(databaseUrl);
  const password = url.searchParams.get("password") ?? decodeURIComponent(url.password);
  url.password = "";
  url.searchParams.delete("password");
  // The tools don't read a plus as a space.
  url.search = url.search.replaceAll("+", "%20");
  const env = password ? { ...process.env, PGPASSWORD: password } : process.env;
  return runTool(tool, ["--no-password", `--dbname=${url.href}`, ...args], env);
}

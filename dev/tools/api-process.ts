import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const HOST = "127.0.0.1";
// Nothing else is passed on, so that a developer's own model or store settings are never used.
const INHERITED = /^(PATH|HOME|USER|TMPDIR|PG\w+)$/;

export interface ApiProcess {
  url: string;
  pid?: number;
  /** Gives the exit code once it has ended, or null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ApiProcessOptions {
  /** Runs what `npm run build` made, in place of the source. */
  built?: boolean;
  onLog?: (text: string) => void;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/**
 * The production entry in a process of its own, on loopback. Its log tells when it is listening, so
 * LOG_LEVEL must let `info` through. If it ends before that, the error holds all that it printed.
 */
export async function startApiProcess(
  settings: Record<string, string | undefined>,
  { built, onLog = () => {} }: ApiProcessOptions = {},
): Promise<ApiProcess> {
  const PORT = settings.PORT ?? String(await freePort());
  const url = `http://${HOST}:${PORT}`;
  const inherited = Object.entries(process.env).filter(([name]) => INHERITED.test(name));
  const env = { ...Object.fromEntries(inherited), PUBLIC_URL: url, ...settings, HOST, PORT };
  const entry = built ? ["api/dist/server.js"] : ["--import", "tsx", "api/server.ts"];
  const child = spawn(process.execPath, entry, { cwd: ROOT, env });

  const kill = (): void => void child.kill("SIGKILL");
  process.once("exit", kill);
  const ended = once(child, "close").then(([code]): number | null => {
    process.off("exit", kill);
    return code;
  });

  const outputs = [child.stdout, child.stderr];
  await new Promise<void>((listening, failed) => {
    let printed = "";
    function watch(text: string): void {
      printed += text;
      if (!printed.includes(`Server listening at ${url}`)) return;
      outputs.forEach((output) => output.off("data", watch));
      listening();
    }
    outputs.forEach((output) => output.setEncoding("utf8").on("data", onLog).on("data", watch));
    ended.then((code) => failed(new Error(`The API exited with ${code}: ${printed}`)), failed);
  });

  return {
    url,
    pid: child.pid,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

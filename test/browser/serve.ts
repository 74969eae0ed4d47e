import { requirePostgres } from "../../dev/api/postgres";
import { buildForWeb, WEB_BUILD } from "../../dev/tools/expo";
import { startStack } from "../../dev/tools/stack";

await requirePostgres();
await buildForWeb();
const stack = await startStack(WEB_BUILD);
process.once("SIGTERM", stack.close);
console.log(`Serving ${stack.url}`);

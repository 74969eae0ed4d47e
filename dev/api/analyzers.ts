import type { ScanArea } from "@wagday/core";
import { uuid } from "@wagday/core/schemas";
import { AsyncLocalStorage } from "node:async_hooks";
import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import type { Api } from "../../api/routes/api";
import type { Analyzer } from "../../api/services/ports";
import type { ScanRequest } from "../../api/services/scans/analyze";

const MODES = ["canned", "no-dog", "malformed", "delayed"] as const;
type Mode = (typeof MODES)[number];

// The phone gives up after 30 seconds.
const DELAY_MS = 35_000;

/** Between them, the areas show every kind of result. */
const CANNED: Record<ScanArea, string[]> = {
  ears: ["pale_wax"],
  eyes: ["redness", "tear_staining"],
  teeth: ["brown_tartar", "red_gum_line"],
  coat: [],
  paws: ["cut_or_blistered_pad"],
  skin: ["deep_wound"],
};

const STAND_INS: Record<Mode, Analyzer["look"]> = {
  canned: async (area) => ({ areaVisible: true, findings: CANNED[area] }),
  "no-dog": async () => ({ areaVisible: false, findings: [] }),
  malformed: async () => ({ verdict: "What a good dog." }),
  async delayed(area, jpeg, signal) {
    await setTimeout(DELAY_MS, undefined, { signal });
    return STAND_INS.canned(area, jpeg);
  },
};

// An analyzer isn't told whose photo it has, so the dog's mode travels with the request.
const requestMode = new AsyncLocalStorage<Mode | undefined>();

export const sampleAnalyzer: Analyzer = {
  notice: "This is a sample result. No model looked at your photo.",
  look: (...question) => STAND_INS[requestMode.getStore() ?? "canned"](...question),
};

/** The choice is per dog, since browser tests share one server. */
export function analyzerRoutes(api: Api): void {
  const modes = new Map<string, Mode>();

  api.addHook("preHandler", (request, _, next) => {
    if (request.routeOptions.url !== "/scans/analyze") return next();
    requestMode.run(modes.get((request.body as ScanRequest).dogId), next);
  });

  api.post(
    "/dev/analyzer",
    { schema: { hide: true, body: z.object({ dogId: uuid, mode: z.enum(MODES) }) } },
    ({ body }, reply) => {
      modes.set(body.dogId, body.mode);
      return reply.code(204).send();
    },
  );
}

import { privacyPage } from "../pages/privacy";
import { termsPage } from "../pages/terms";
import { sendPage, type Api } from "./api";

export function legalRoutes(api: Api): void {
  api.get("/terms", { schema: { summary: "The terms of use" } }, (_, reply) =>
    sendPage(reply, termsPage),
  );
  api.get("/privacy", { schema: { summary: "The privacy policy" } }, (_, reply) =>
    sendPage(reply, privacyPage),
  );
}

import { APP_ID, tidyCode } from "@wagday/core";
import { z } from "zod";
import { invitePage, signInPage } from "../pages/landing";
import type { Ports } from "../services/ports";
import { sendPage, type Api } from "./api";

const APP_PATHS = ["/sign-in", "/invite"];

/** The https links that open the app, and the files that let a phone trust them. */
export function linkRoutes(api: Api, { appLinks }: Ports): void {
  api.get(
    "/sign-in",
    {
      schema: {
        summary: "The page behind a mailed link",
        querystring: z.object({ token: z.string().max(200).default("") }),
      },
    },
    (request, reply) => sendPage(reply, signInPage(appLinks.appUrl, request.query.token)),
  );

  api.get(
    "/invite",
    {
      schema: {
        summary: "The page behind an invite's link",
        querystring: z.object({ code: z.string().max(200).default("") }),
      },
    },
    (request, reply) => sendPage(reply, invitePage(appLinks.appUrl, tidyCode(request.query.code))),
  );

  api.get(
    "/.well-known/apple-app-site-association",
    { schema: { summary: "Universal links for iOS" } },
    () => {
      const appIDs = appLinks.appleTeamId ? [`${appLinks.appleTeamId}.${APP_ID}`] : [];
      const components = APP_PATHS.map((path) => ({ "/": path }));
      return { applinks: { details: [{ appIDs, components }] } };
    },
  );

  api.get("/.well-known/assetlinks.json", { schema: { summary: "App links for Android" } }, () => [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: APP_ID,
        sha256_cert_fingerprints: appLinks.androidCertFingerprints,
      },
    },
  ]);
}

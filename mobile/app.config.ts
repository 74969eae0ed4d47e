import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds what depends on the server: its address, and the https links that open the app. */
export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = (process.env.PUBLIC_URL ?? "http://localhost:3000").replace(/\/+$/, "");
  const host = new URL(apiUrl).hostname;
  const data = ["/sign-in", "/invite"].map((path) => ({ scheme: "https", host, path }));
  return {
    ...config,
    extra: { apiUrl },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        { action: "VIEW", autoVerify: true, category: ["BROWSABLE", "DEFAULT"], data },
      ],
    },
  };
}

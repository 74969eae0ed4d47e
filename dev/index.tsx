import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { phoneServices } from "@/adapters";
import { createApp } from "@/app/root";
import { browserServices } from "./browser/services";
import { DevHandle } from "./panel/DevHandle";
import { API_PORT, APP_PORT } from "./ports";
import { devBilling } from "./stand-ins/billing";

const host = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
// Under `npm run dev` the API is beside Metro. In tests, one server serves both.
const apiUrl = `http://${host?.replace(`:${APP_PORT}`, `:${API_PORT}`)}`;

const App = createApp(
  Platform.OS === "web"
    ? browserServices(apiUrl)
    : { ...phoneServices(apiUrl), billing: devBilling },
);

registerRootComponent(function DevApp(): ReactElement {
  return (
    <>
      <App />
      <DevHandle />
    </>
  );
});

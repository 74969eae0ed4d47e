import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { phoneServices } from "@/adapters";
import { createApp } from "@/app/root";

registerRootComponent(createApp(phoneServices(Constants.expoConfig?.extra?.apiUrl)));

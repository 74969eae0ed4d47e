import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { CrashGuard } from "@/components/CrashGuard";
import { EmptyState } from "@/components/EmptyState";
import { loadIcons } from "@/components/Icon";
import { NoteToast } from "@/components/NoteToast";
import { Screen } from "@/components/Screen";
import { DARK, LIGHT } from "@/constants/theme";
import { ThemeContext } from "@/hooks/useTheme";
import { now } from "@/lib/now";
import { provideServices, type Services } from "@/lib/services";
import { followLinks } from "@/stores/links";
import { restoreSession, useSession } from "@/stores/session";
import { Navigation } from "./navigation";

const StorageUnavailable = (): ReactElement => (
  <Screen>
    <EmptyState
      title="Wagday can’t open its records."
      text="They may be open in another window, or storage may be full. Nothing has been lost."
    >
      <Button label="Try again" onPress={restoreSession} />
    </EmptyState>
  </Screen>
);

function Root(): ReactElement {
  const isDark = useColorScheme() === "dark";
  const theme = isDark ? DARK : LIGHT;
  const canOpen = useSession(({ phase }) => phase !== "storage-unavailable");
  const isOpening = useSession(({ phase }) => phase === "opening");
  useEffect(() => {
    if (!isOpening) hide();
  }, [isOpening]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={theme}>
        <View role="main" style={[styles.root, { backgroundColor: theme.page }]}>
          <StatusBar style="auto" />
          <CrashGuard>
            {canOpen ? (
              <Navigation
                theme={isDark ? DarkTheme : DefaultTheme}
                documentTitle={{ enabled: false }}
              />
            ) : (
              <StorageUnavailable />
            )}
          </CrashGuard>
          <NoteToast />
        </View>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

/** The whole app, on whichever services an entry point hands in. */
export function createApp(services: Services): ComponentType {
  provideServices(services);
  void preventAutoHideAsync();
  void restoreSession().then(followLinks);
  const fonts = Promise.allSettled([
    loadAsync({ Poppins_400Regular, Poppins_600SemiBold }),
    loadIcons(),
  ]);
  // While fonts load and SQLite opens, this thread loads the navigator and the time zone data.
  setTimeout(() => [Navigation, now()]);
  return function App() {
    const [hasFonts, setHasFonts] = useState(false);
    const isStarting = useSession(({ phase }) => phase === "starting");
    useEffect(() => void fonts.then(() => setHasFonts(true)), []);
    return hasFonts && !isStarting ? <Root /> : null;
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

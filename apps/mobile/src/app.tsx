import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { client } from "./data/client";
import { LogbookContext } from "./data/hooks";
import { type Launch, useLaunch } from "./data/launch";
import { queryClient } from "./data/query-cache";
import { Navigator } from "./navigation/navigator";
import { Button, Failed, Loading, Screen, ToastHost, toastError, useColors, useFontsReady } from "./ui";

void SplashScreen.preventAutoHideAsync();
// The store and the first screen's code are on their way while the rest starts. Whoever needs them reports a failure.
void Promise.allSettled([
  client.open().then((logbook) => logbook?.loadRecent()),
  import("./features/drives/drives-screen"),
]);

export function App() {
  const { ground } = useColors();
  const launch = useLaunch();
  const fontsReady = useFontsReady();
  const ready = fontsReady && launch.stage !== "opening";

  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {fontsReady && <Stage launch={launch} />}
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Stage({ launch }: { launch: Launch }) {
  if (launch.stage === "opening") return <Loading label="Opening Team Mileage" />;
  if (launch.stage === "failed") {
    return (
      <Screen title="Team Mileage">
        <Failed title="Could not open your log" error={launch.error} onRetry={launch.retry} />
        <Button kind="plain" label="Sign out" onPress={() => client.signOut().catch(toastError)} />
      </Screen>
    );
  }
  return (
    <LogbookContext value={launch.logbook}>
      <Navigator signedIn={launch.logbook !== null} />
    </LogbookContext>
  );
}

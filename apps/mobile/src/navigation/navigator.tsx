import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Later, useColors, useWide } from "../ui";
import { lazyScreen } from "./lazy-screen";
import { linkingFor } from "./linking";
import { navigationRef, TABS_ROUTE } from "./navigate";
import { Stack, Tabs } from "./navigators";
import { isTab, type TabName } from "./screen-entry";
import { SCREENS } from "./screens";
import { TabBar } from "./tab-bar";
import { useOfflineCopy } from "./use-offline-copy";

const routes = SCREENS.map((entry) => ({ ...entry, component: lazyScreen(entry) }));

function TabScreens() {
  const wide = useWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        !wide && (
          <Later>
            <TabBar current={state.routeNames[state.index] as TabName} />
          </Later>
        )
      }
    >
      {routes
        .filter(({ name }) => isTab(name))
        .map(({ name, title, component }) => (
          <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
    </Tabs.Navigator>
  );
}

export function Navigator({ signedIn }: { signedIn: boolean }) {
  const colors = useColors();
  const wide = useWide();
  const [tab, setTab] = useState<TabName>();
  const linking = useMemo(() => linkingFor(SCREENS, signedIn), [signedIn]);
  const followTab = () =>
    setTab(routes.find(({ name }) => name === navigationRef.getCurrentRoute()?.name)?.tab);

  useOfflineCopy(signedIn);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking as LinkingOptions<ParamListBase>}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
      documentTitle={{ formatter: (options) => [options?.title, "Team Mileage"].filter(Boolean).join(" · ") }}
      onReady={followTab}
      onStateChange={followTab}
    >
      <View style={styles.window}>
        {signedIn && wide && <TabBar rail current={tab} />}
        <View style={styles.page}>
          <Stack.Navigator
            // A link that was opened while signed out is followed after signing in.
            UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
            screenOptions={{ headerShown: false }}
          >
            {signedIn && <Stack.Screen name={TABS_ROUTE} component={TabScreens} />}
            {routes
              .filter((route) => !isTab(route.name) && (route.tab ? signedIn : !signedIn || route.anyone))
              .map(({ name, title, component }) => (
                <Stack.Screen key={name} name={name} component={component} options={{ title }} />
              ))}
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, flexDirection: "row" }, page: { flex: 1 } });

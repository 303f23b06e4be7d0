import { useIsFocused } from "@react-navigation/native";
import { Component, type ComponentType, type ReactNode, useEffect, useMemo, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SessionNotice } from "../features/auth/session-notice";
import { Failed, Loading, Screen, ScreenFrame, useWide } from "../ui";
import { isTab, type ScreenEntry } from "./screen-entry";

interface RouteProps {
  route: { params?: object };
  navigation: { canGoBack(): boolean; goBack(): void };
}
type Content = ComponentType<{ params: object }>;

const NO_PARAMS = {};

/** A route's component. It loads the screen's code, frames it, and keeps its failures to itself. */
export function lazyScreen(entry: ScreenEntry) {
  return (props: RouteProps) => <FramedScreen entry={entry} {...props} />;
}

function FramedScreen({ entry, route, navigation }: RouteProps & { entry: ScreenEntry }) {
  const wide = useWide();
  const focused = useIsFocused();
  const frame = useMemo(
    () => ({
      onBack: !isTab(entry.name) && navigation.canGoBack() ? () => navigation.goBack() : undefined,
      aboveTabs: isTab(entry.name) && !wide,
      covered: !focused,
      notice: entry.tab && <SessionNotice />,
    }),
    [entry, navigation, wide, focused],
  );
  return (
    // In a browser, a covered screen would otherwise stay in the keyboard's tab order.
    <View style={Platform.OS === "web" && !focused ? styles.covered : styles.shown}>
      <ScreenFrame value={frame}>
        <Boundary title={entry.title}>
          <Loaded entry={entry} params={route.params ?? NO_PARAMS} />
        </Boundary>
      </ScreenFrame>
    </View>
  );
}

// Not React.lazy: it remembers a failed download for good, and holds a loaded screen back for 300 ms.
function Loaded({ entry, params }: { entry: ScreenEntry; params: object }) {
  const [result, setResult] = useState<{ default: Content } | { error: unknown }>();
  useEffect(() => {
    entry.load().then(
      (module) => setResult(module as { default: Content }),
      (error) => setResult({ error }),
    );
  }, [entry]);
  if (!result) return <Loading label={`Opening ${entry.title}`} />;
  if ("error" in result) throw result.error;
  return <result.default params={params} />;
}

class Boundary extends Component<{ title: string; children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <Failed
          title="This screen could not be shown"
          error={this.state.error}
          onRetry={() => this.setState({ error: undefined })}
        />
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: "none" } });

// The same routers as on a phone, without their views. A browser gets no transitions or headers from those,
// so they would only slow the launch.
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

type Builder = Parameters<typeof useNavigationBuilder>;
type NavigatorProps = Builder[1] & { tabBar?(props: { state: NavigationState }): ReactNode };

function Navigator({ router, tabBar, ...options }: NavigatorProps & { router: Builder[0] }) {
  const { state, descriptors, render } = useNavigationBuilder(router, options);
  // A screen is first drawn when it comes to the front, and then keeps its state.
  const visited = useRef<string[]>([]);
  const front = state.routes[state.index]?.key;
  const drawn = state.routes
    .map(({ key }) => key)
    .filter((key) => key === front || visited.current.includes(key));
  useEffect(() => {
    visited.current = drawn;
  });
  return render(
    <>
      {drawn.map((key) => (
        <View key={key} style={key === front ? styles.front : styles.covered}>
          {descriptors[key]?.render()}
        </View>
      ))}
      {tabBar?.({ state })}
    </>,
  );
}

const styles = StyleSheet.create({ front: { flex: 1 }, covered: { display: "none" } });

const withRouter = (router: unknown) =>
  createNavigatorFactory((props: NavigatorProps) => <Navigator router={router as Builder[0]} {...props} />)();

export const Stack = withRouter(StackRouter);
export const Tabs = withRouter(TabRouter);

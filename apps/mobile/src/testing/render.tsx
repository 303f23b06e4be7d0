import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { Logbook } from "@team-mileage/client";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LogbookContext } from "../data";
import { GestureRoot, ToastHost } from "../ui";

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Renders a part as the app would hold it, signed in if a logbook is given. Await it. */
export function renderInApp(element: ReactElement, logbook: Logbook | null = null) {
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  return render(
    <GestureRoot>
      <SafeAreaProvider initialMetrics={PHONE}>
        <QueryClientProvider client={queries}>
          <LogbookContext value={logbook}>{element}</LogbookContext>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>,
  );
}

import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Direction } from "@/components/Direction";
import { Toasts } from "@/components/Toasts";
import { CrashScreen } from "@/navigation/CrashScreen";
import { ScreenStack } from "@/navigation/ScreenStack";
import { resetDraft } from "@/state/draft";
import { restoreStores } from "@/state/launch";
import { queryClient } from "@/state/queryClient";
import { usePalette } from "@/theme/palette";

export default function App(): ReactElement {
  const { ground } = usePalette();
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreStores().then(() => setRestored(true)), []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: ground }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <Direction style={{ flex: 1 }}>
            {/* The form is emptied too, in case what it holds caused the error. */}
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={resetDraft}>
              {restored && <ScreenStack />}
            </ErrorBoundary>
          </Direction>
          <Toasts />
          <StatusBar style="auto" />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

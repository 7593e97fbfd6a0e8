import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Direction } from "@/components/Direction";
import { GestureRoot } from "@/components/GestureRoot";
import { Surroundings } from "@/components/Surroundings";
import { Toasts } from "@/components/Toasts";
import { CrashScreen } from "@/navigation/CrashScreen";
import { ScreenStack } from "@/navigation/ScreenStack";
import { resetDraft } from "@/state/draft";
import { restoreStores } from "@/state/launch";
import { queryClient } from "@/state/queryClient";
import { forgetTab } from "@/storage/tab";
import { usePalette } from "@/theme/palette";

/** The form and the open screens go too, in case what they hold caused the error. */
function startAfresh(): void {
  resetDraft();
  forgetTab();
}

export default function App(): ReactElement {
  return (
    <Surroundings>
      <Root />
    </Surroundings>
  );
}

function Root(): ReactElement {
  const { ground } = usePalette();
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreStores().then(() => setRestored(true)), []);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: ground }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <Direction style={{ flex: 1 }}>
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={startAfresh}>
              {restored && <ScreenStack />}
            </ErrorBoundary>
          </Direction>
          <Toasts />
          <StatusBar style="auto" />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

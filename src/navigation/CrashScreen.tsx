import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ActionButton";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Trouble } from "@/components/Remark";
import { useLanguage } from "@/i18n";

/** Shown in place of the whole stack, so that leaving it starts again at Home. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLanguage();
  return (
    <Page>
      <SafeAreaView edges={["top"]}>
        <Panel>
          <Trouble text={t("app.crashed")} />
          <ActionButton kind="solid" label={t("app.backToHome")} onPress={() => resetErrorBoundary()} />
        </Panel>
      </SafeAreaView>
    </Page>
  );
}

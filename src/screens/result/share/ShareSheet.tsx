import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Sheet } from "@/components/Sheet";
import { useSingleTap } from "@/components/useSingleTap";
import { useLanguage } from "@/i18n";
import type { Advice } from "@/lib";
import type { ShareOutcome } from "@/services/shareOutcome";
import { shareImage, shareText } from "@/services/sharing";
import type { Trip } from "@/state/answer";
import { notify } from "@/state/notify";
import { CARD_RADIUS, SPACE } from "@/theme/metrics";
import { TripCard } from "./TripCard";
import { useSharedTexts } from "./useSharedTexts";

type Shared = { trip: Trip; advice: Advice };

export function ShareSheet({
  open,
  onClose,
  ...shared
}: Shared & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useLanguage();
  return (
    <Sheet title={t("share.title")} open={open} onClose={onClose}>
      <ShareChoices {...shared} />
    </Sheet>
  );
}

function ShareChoices({ trip, advice }: Shared): ReactElement {
  const { t } = useLanguage();
  const texts = useSharedTexts(trip, advice);
  const card = useRef<View>(null);

  async function send(share: Promise<ShareOutcome>): Promise<void> {
    const outcome = await share.catch(() => "failed" as const);
    if (outcome !== "done") notify(t(`share.${outcome}`));
  }
  // Neither is disabled to wait, because on iOS a share that is cancelled may never settle.
  const sendText = useSingleTap(() => void send(shareText(texts.whole)));
  const sendImage = useSingleTap(() => void send(shareImage(card.current!)));

  return (
    <>
      <ScrollView style={styles.preview} tabIndex={0}>
        <TripCard ref={card} trip={trip} texts={texts} />
      </ScrollView>
      <View style={styles.choices}>
        <ActionButton icon="text" label={t("share.text")} onPress={sendText} style={styles.choice} />
        <ActionButton icon="image" label={t("share.image")} onPress={sendImage} style={styles.choice} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 0, borderRadius: CARD_RADIUS },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.snug, marginTop: SPACE.tight },
  choice: { flexGrow: 1, minWidth: "48%" },
});

import { useRef, useState, type ReactElement, type Ref } from "react";
import { Platform, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { useFieldBox } from "@/components/FieldFrame";
import { LineIcon } from "@/components/LineIcon";
import { Trouble, Waiting } from "@/components/Remark";
import { Sheet } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import type { Problem } from "@/services/placeRouteService";
import { useDraft, type Draft, type PlaceSlot } from "@/state/draft";
import { recentPlaces, useRecents } from "@/state/recents";
import { MAY_PASS } from "@/state/routes";
import { useSuggestions } from "@/state/suggestions";
import { usePhrases } from "@/state/wording";
import { SPACE, TEXT_STYLES } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Place } from "@/types/trip";
import { PlaceList } from "./PlaceList";

const EXAMPLE = "48.1402, 11.5583";
const MESSAGES: Partial<
  Record<Problem, `search.${"offline" | "timeout" | "offGlobe" | "unclearPosition" | "unclearLink"}`>
> = {
  offline: "search.offline",
  timeout: "search.timeout",
  "off-globe": "search.offGlobe",
  "unclear-position": "search.unclearPosition",
  "unclear-link": "search.unclearLink",
};

type Chooser = { slot: PlaceSlot; onChoose: (place: Place) => void };

export function PlaceSearchSheet({
  open,
  onClose,
  ...chooser
}: Chooser & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useLanguage();
  const input = useRef<TextInput>(null);
  const { slot } = chooser;
  const title = typeof slot === "number" ? t("home.stop", { number: slot + 1 }) : t(`home.${slot}`);
  return (
    <Sheet tall title={title} open={open} onClose={onClose} onShown={() => input.current?.focus()}>
      {open && <PlaceSearch {...chooser} input={input} />}
    </Sheet>
  );
}

/** Where to look first: the other end of the trip. */
function otherEnd({ origin, destination }: Draft, slot: PlaceSlot): Place | null {
  if (typeof slot === "number") return origin ?? destination;
  return slot === "origin" ? destination : origin;
}

function PlaceSearch({ slot, onChoose, input }: Chooser & { input: Ref<TextInput> }): ReactElement {
  const { t } = useLanguage();
  const palette = usePalette();
  const say = usePhrases();
  const [text, setText] = useState("");
  const { status, reply, retry } = useSuggestions(
    text,
    useDraft((draft) => otherEnd(draft, slot)),
  );
  const recent = recentPlaces(useRecents(({ recents }) => recents));
  const found = reply?.data ?? [];
  const problem = reply?.problem;

  return (
    <>
      <View style={useFieldBox(true)}>
        <LineIcon name="search" />
        <TextInput
          ref={input}
          aria-label={t("search.label")}
          placeholder={t("search.placeholder")}
          placeholderTextColor={palette.faintInk}
          value={text}
          onChangeText={setText}
          // In Android's modal this takes the focus and raises no keyboard, so there it waits until the sheet is up.
          autoFocus={Platform.OS !== "android"}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          style={[styles.input, { color: palette.ink }]}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        contentContainerStyle={styles.list}
      >
        {status === "tooShort" && <Words tone="faintInk">{t("search.prompt")}</Words>}
        {status === "tooLong" && <Trouble text={t("search.tooLong")} />}
        {status === "searching" && <Waiting text={t("search.searching")} />}
        {reply?.data?.length === 0 && <Words tone="faintInk">{t("search.nothing")}</Words>}
        {problem && (
          <Trouble text={t(MESSAGES[problem] ?? "search.unavailable", { example: say.isolate(EXAMPLE) })}>
            {MAY_PASS.includes(problem) && <ActionButton kind="link" label={t("app.retry")} onPress={retry} />}
          </Trouble>
        )}
        {found.length > 0 && <PlaceList places={found} onChoose={onChoose} />}
        {(status === "tooShort" || problem) && recent.length > 0 && (
          <View>
            <Words look="signpost" tone="faintInk" role="heading">
              {t("search.recentPlaces")}
            </Words>
            <PlaceList places={recent} onChoose={onChoose} />
          </View>
        )}
        {found.length > 0 && (
          <Words look="small" tone="faintInk">
            {t("app.credit")}
          </Words>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // At 17 points, so that a phone's browser does not zoom in on it.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: TEXT_STYLES.lead.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  list: { gap: SPACE.roomy, paddingVertical: SPACE.snug },
});

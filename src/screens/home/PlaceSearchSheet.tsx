import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { useFieldBox } from "@/components/FieldFrame";
import { LineIcon, type IconName } from "@/components/LineIcon";
import { Trouble, Waiting } from "@/components/Remark";
import { Sheet } from "@/components/Sheet";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import type { Problem } from "@/services/placeRouteService";
import type { PlaceSlot } from "@/state/draft";
import { recentPlaces, useRecents } from "@/state/recents";
import { useSuggestions } from "@/state/suggestions";
import { usePhrases } from "@/state/wording";
import { TEXT_STYLES } from "@/theme/metrics";
import { usePalette } from "@/theme/palette";
import type { Place } from "@/types/trip";

type Chooser = { onChoose: (place: Place) => void };

export function PlaceSearchSheet({
  slot,
  open,
  onClose,
  onChoose,
}: Chooser & { slot: PlaceSlot; open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = typeof slot === "number" ? t("home.stop", { number: slot + 1 }) : t(`home.${slot}`);
  return (
    <Sheet tall title={title} open={open} onClose={onClose}>
      {open && <PlaceSearch onChoose={onChoose} />}
    </Sheet>
  );
}

function messageFor(problem: Problem): `search.${"offline" | "timeout" | "offGlobe" | "unavailable"}` {
  if (problem === "offline" || problem === "timeout") return `search.${problem}`;
  return problem === "off-globe" ? "search.offGlobe" : "search.unavailable";
}

function PlaceSearch({ onChoose }: Chooser): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [text, setText] = useState("");
  const { status, reply, retry } = useSuggestions(text);
  const recent = recentPlaces(useRecents(({ recents }) => recents));
  const found = reply?.data ?? [];
  const problem = status === "done" ? reply?.problem : undefined;

  return (
    <>
      <View style={useFieldBox(true)}>
        <LineIcon name="search" />
        <TextInput
          aria-label={t("search.label")}
          placeholder={t("search.placeholder")}
          placeholderTextColor={palette.faintInk}
          value={text}
          onChangeText={setText}
          autoFocus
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
        {status === "searching" && found.length === 0 && <Waiting text={t("search.searching")} />}
        {status === "done" && !problem && found.length === 0 && <Words tone="faintInk">{t("search.nothing")}</Words>}
        {problem && (
          <Trouble text={t(messageFor(problem))}>
            {problem !== "off-globe" && <ActionButton kind="link" label={t("app.retry")} onPress={retry} />}
          </Trouble>
        )}
        {found.length > 0 && <PlaceList icon="pin" places={found} onChoose={onChoose} />}
        {(status === "tooShort" || problem) && recent.length > 0 && (
          <View>
            <Words look="signpost" tone="faintInk" role="heading">
              {t("search.recentPlaces")}
            </Words>
            <PlaceList icon="clock" places={recent} onChoose={onChoose} />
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

function PlaceList({ icon, places, onChoose }: Chooser & { icon: IconName; places: Place[] }): ReactElement {
  const { line, faintInk } = usePalette();
  const say = usePhrases();
  return (
    <View testID="places">
      {places.map((place, index) => (
        <Tap key={index} onPress={() => onChoose(place)} style={[styles.place, { borderColor: line }]}>
          <LineIcon name={icon} size={20} color={faintInk} />
          <View style={styles.names}>
            <Words look="strong">{say.name(place)}</Words>
            {place.area ? (
              <Words look="small" tone="faintInk">
                {place.area}
              </Words>
            ) : null}
          </View>
        </Tap>
      ))}
    </View>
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
  list: { gap: 16, paddingVertical: 8 },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    minHeight: 56,
    borderBottomWidth: 1,
  },
  names: { flex: 1 },
});

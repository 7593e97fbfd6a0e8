import { useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Page } from "@/components/Page";
import { Trouble } from "@/components/Remark";
import { findPlaceClash } from "@/lib";
import { relay } from "@/services/relay";
import { draftDeparture, fillDraft, setPlace, useDraft, type PlaceSlot } from "@/state/draft";
import { notify } from "@/state/notify";
import { newRequest } from "@/state/requests";
import { prepareFromCache } from "@/state/routes";
import type { ScreenProps } from "@/types/screens";
import type { RecentSearch } from "@/types/trip";
import { JourneyPanel } from "./JourneyPanel";
import { PlaceSearchSheet } from "./PlaceSearchSheet";
import { RecentTrips } from "./RecentTrips";
import { RoutePanel } from "./RoutePanel";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  const page = useRef<ScrollView>(null);
  // The slot outlives the sheet, which keeps its title while it slides away.
  const [search, setSearch] = useState<{ slot: PlaceSlot; open: boolean }>({ slot: "origin", open: false });
  const closeSearch = (): void => setSearch({ ...search, open: false });

  const { origin, destination } = draft;
  const itinerary = origin && destination && { ...draft, origin, destination };
  const clash = itinerary && findPlaceClash(itinerary);

  function analyse(): void {
    if (itinerary) navigation.navigate("Result", { request: newRequest(itinerary, draftDeparture(draft, Date.now())) });
  }

  const reuse = useCallback(
    async ({ request: earlier }: RecentSearch): Promise<void> => {
      fillDraft(earlier);
      page.current?.scrollTo({ y: 0 });
      const filled = useDraft.getState();
      // The rider may have moved on during the health check.
      if ((await relay.isUp()) || useDraft.getState() !== filled || !navigation.isFocused()) return;
      const request = newRequest(earlier, draftDeparture(filled, Date.now()));
      if (await prepareFromCache(request)) navigation.navigate("Result", { request });
      else notify(t("route.offline"));
    },
    [navigation, t],
  );

  return (
    <Page ref={page}>
      <RoutePanel onPick={(slot) => setSearch({ slot, open: true })} />
      <JourneyPanel />
      {clash && <Trouble text={t(clash === "ends" ? "home.sameEnds" : "home.sameNeighbours")} />}
      <ActionButton kind="solid" label={t("home.analyse")} disabled={!itinerary || clash !== null} onPress={analyse} />
      <RecentTrips onReuse={reuse} />
      <PlaceSearchSheet
        {...search}
        onClose={closeSearch}
        onChoose={(place) => {
          setPlace(search.slot, place);
          closeSearch();
        }}
      />
    </Page>
  );
}

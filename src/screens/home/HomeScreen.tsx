import { useCallback, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Page } from "@/components/Page";
import { Trouble } from "@/components/Remark";
import { useNow } from "@/components/useNow";
import { useLanguage } from "@/i18n";
import { findPlaceClash } from "@/lib";
import { relay } from "@/services/relay";
import {
  draftFault,
  draftItinerary,
  draftPlan,
  fillDraft,
  setPlace,
  useDraft,
  wallClockOf,
  type PlaceSlot,
} from "@/state/draft";
import { notify } from "@/state/notify";
import { newRequest } from "@/state/requests";
import { prepareFromCache, startRoute, unlessSlow } from "@/state/routes";
import type { ScreenProps } from "@/types/screens";
import type { RecentSearch } from "@/types/trip";
import { JourneyPanel } from "./JourneyPanel";
import { PlaceSearchSheet } from "./PlaceSearchSheet";
import { RecentTrips } from "./RecentTrips";
import { RoutePanel } from "./RoutePanel";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useLanguage();
  const draft = useDraft();
  const nowMs = useNow();
  const page = useRef<ScrollView>(null);
  const isOpening = useRef(false);
  /** A time that the last recent put into the form, which the next one may replace. */
  const borrowedTime = useRef<string | null>(null);
  // The slot outlives the sheet, which keeps its title while it slides away.
  const [search, setSearch] = useState<{ slot: PlaceSlot; open: boolean }>({ slot: "origin", open: false });
  const closeSearch = (): void => setSearch({ ...search, open: false });

  const itinerary = draftItinerary(draft);
  const clash = itinerary && findPlaceClash(itinerary);
  const isReady = itinerary && !clash && !draftFault(draft, nowMs);

  async function analyse(): Promise<void> {
    if (!itinerary || isOpening.current) return;
    const request = newRequest(itinerary, draftPlan(draft, Date.now()));
    isOpening.current = true;
    await startRoute(request);
    isOpening.current = false;
    navigation.navigate("Result", { request });
  }

  const reuse = useCallback(
    async ({ request: earlier }: RecentSearch): Promise<void> => {
      const { typedTime } = useDraft.getState();
      const isRidersOwn = typedTime !== null && typedTime !== borrowedTime.current;
      borrowedTime.current = isRidersOwn || Date.parse(earlier.departureAt) < Date.now() ? null : wallClockOf(earlier);
      fillDraft(earlier, isRidersOwn ? typedTime : borrowedTime.current);
      page.current?.scrollTo({ y: 0 });

      const filled = useDraft.getState();
      const health = relay.isUp();
      // The rider may have moved on during the health check.
      if ((await unlessSlow(health)) || useDraft.getState() !== filled || !navigation.isFocused()) return;
      const request = newRequest(earlier, draftPlan(filled, Date.now()));
      if (await prepareFromCache(request)) navigation.navigate("Result", { request });
      else if (!(await health)) notify(t("route.offline"));
    },
    [navigation, t],
  );

  return (
    <Page ref={page}>
      <RoutePanel onPick={(slot) => setSearch({ slot, open: true })} />
      <JourneyPanel nowMs={nowMs} />
      {clash && <Trouble text={t(clash === "ends" ? "home.sameEnds" : "home.sameNeighbours")} />}
      <ActionButton kind="solid" label={t("home.analyse")} disabled={!isReady} onPress={() => void analyse()} />
      <RecentTrips nowMs={nowMs} onReuse={reuse} />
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

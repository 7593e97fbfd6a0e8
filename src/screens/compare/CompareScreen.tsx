import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { DepartureField } from "@/components/DepartureField";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { WithRoute } from "@/components/WithRoute";
import { tripFor } from "@/state/answer";
import { notify } from "@/state/notify";
import { leavingAt } from "@/state/requests";
import { useTripClock } from "@/state/wording";
import { anHourAfter } from "@/time/zones";
import type { ScreenProps } from "@/types/screens";
import type { RoutePath, TripRequest } from "@/types/trip";
import { CompareTable } from "./CompareTable";

const MAX_TIMES = 3;

export function CompareScreen({ route: { params } }: ScreenProps<"Compare">): ReactElement {
  return <WithRoute {...params}>{({ path }) => <Comparison request={params.request} path={path} />}</WithRoute>;
}

function Comparison({ request, path }: { request: TripRequest; path: RoutePath }): ReactElement {
  const { t } = useTranslation();
  const clock = useTripClock(request);
  const [trips, setTrips] = useState(() => [tripFor(request, path)]);
  const [nextMs, setNextMs] = useState(() => anHourAfter(Date.parse(request.departureAt)));

  function add(): void {
    if (trips.length >= MAX_TIMES) return notify(t("compare.full"));
    if (trips.some((trip) => trip.departureMs === nextMs)) return notify(t("compare.duplicate"));
    setTrips([...trips, tripFor(leavingAt(request, nextMs), path)].sort((a, b) => a.departureMs - b.departureMs));
    setNextMs(anHourAfter(nextMs));
  }

  return (
    <Page>
      <CompareTable trips={trips} clock={clock} onRemove={(gone) => setTrips(trips.filter((trip) => trip !== gone))} />
      <Panel>
        <DepartureField label={t("compare.another")} origin={request.origin} utcMs={nextMs} onChange={setNextMs} />
        <ActionButton kind="solid" label={t("compare.add")} onPress={add} />
      </Panel>
      {path.approximate && <ApproximateNotice />}
    </Page>
  );
}

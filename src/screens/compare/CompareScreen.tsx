import { useMemo, useState, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ApproximateNotice } from "@/components/ApproximateNotice";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { DepartureField } from "@/components/DepartureField";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { WithRoute } from "@/components/WithRoute";
import { useLanguage } from "@/i18n";
import { markedSeatOf } from "@/lib";
import { tripFor } from "@/state/answer";
import { useComparedTimes } from "@/state/comparisons";
import { notify } from "@/state/notify";
import { leavingAt } from "@/state/requests";
import { useTripClock } from "@/state/wording";
import { anHourAfter } from "@/time/zones";
import type { ScreenProps } from "@/types/screens";
import type { RoutePath, TripRequest } from "@/types/trip";
import { CompareTable } from "./CompareTable";

const MAX_TIMES = 3;

export function CompareScreen({ route: { params }, navigation }: ScreenProps<"Compare">): ReactElement {
  const open = (request: TripRequest): void => navigation.push("Result", { request });
  return (
    <WithRoute {...params}>{({ path }) => <Comparison request={params.request} path={path} onOpen={open} />}</WithRoute>
  );
}

type Props = { request: TripRequest; path: RoutePath; onOpen: (request: TripRequest) => void };

function Comparison({ request, path, onOpen }: Props): ReactElement {
  const { t } = useLanguage();
  const clock = useTripClock(request);
  const [timesMs, setTimes] = useComparedTimes(request);
  const [nextMs, setNextMs] = useState(() => anHourAfter(Math.max(...timesMs)));
  const columns = useMemo(
    () =>
      timesMs.map((atMs) => {
        const trip = tripFor(atMs === Date.parse(request.departureAt) ? request : leavingAt(request, atMs), path);
        return { ...trip, marked: markedSeatOf(trip) };
      }),
    [timesMs, request, path],
  );

  function add(): void {
    if (timesMs.length >= MAX_TIMES) return notify(t("compare.full"));
    if (timesMs.includes(nextMs)) return notify(t("compare.duplicate"));
    setTimes([...timesMs, nextMs]);
    setNextMs(anHourAfter(nextMs));
  }

  return (
    <Page>
      <CompareTable
        columns={columns}
        clock={clock}
        onOpen={onOpen}
        onRemove={(goneMs) => setTimes(timesMs.filter((atMs) => atMs !== goneMs))}
      />
      <AfterFirstPaint>
        <Panel>
          <DepartureField label={t("compare.another")} origin={request.origin} utcMs={nextMs} onChange={setNextMs} />
          <ActionButton kind="solid" label={t("compare.add")} onPress={add} />
        </Panel>
        {path.approximate && <ApproximateNotice />}
      </AfterFirstPaint>
    </Page>
  );
}

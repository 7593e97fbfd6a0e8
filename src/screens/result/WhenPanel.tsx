import type { ReactElement } from "react";
import { ArrivalField } from "@/components/ArrivalField";
import { DepartureField } from "@/components/DepartureField";
import { Panel } from "@/components/Panel";
import { Words } from "@/components/Words";
import { useLanguage } from "@/i18n";
import { DOT } from "@/i18n/phrases";
import { verdictOf, type Trip } from "@/state/answer";
import { leavingAt } from "@/state/requests";
import { usePhrases } from "@/state/wording";
import type { ScreenParams } from "@/types/screens";
import type { TripRequest } from "@/types/trip";

type Props = ScreenParams["Result"] & { trip: Trip; onChange: (request: TripRequest) => void };

export function WhenPanel({ request, outward, trip, onChange }: Props): ReactElement {
  const { t } = useLanguage();
  const say = usePhrases();
  const { origin, destination, tripSec } = request;
  const { departureMs, timeFault } = trip;
  const arrivalMs = tripSec === undefined ? trip.arrivalMs : departureMs + tripSec * 1000;
  const verdict = verdictOf(trip);

  // An arrival moves with the departure, unless it was impossible, which the new departure may be about to mend.
  const leaveAt = (utcMs: number): void =>
    onChange({ ...leavingAt(request, utcMs), tripSec: timeFault ? (arrivalMs - utcMs) / 1000 : tripSec });

  return (
    <Panel label={t("result.when")}>
      <DepartureField origin={origin} utcMs={departureMs} notBeforeMs={outward?.arrivalMs} onChange={leaveAt} />
      <ArrivalField
        {...{ origin, destination }}
        utcMs={arrivalMs}
        isEstimate={tripSec === undefined}
        fault={timeFault}
        onChange={(arrival) =>
          onChange({ ...request, tripSec: arrival ? (arrival.utcMs - departureMs) / 1000 : undefined })
        }
      />
      {/* The headline has scrolled away by now, and a new time must be seen to change the answer. */}
      <Words look="strong" tone="accent">
        {[
          say.side(verdict),
          t("plan.seatDetail", { seat: t("compare.score"), detail: say.bareScore(verdict.score, verdict) }),
        ].join(DOT)}
      </Words>
    </Panel>
  );
}

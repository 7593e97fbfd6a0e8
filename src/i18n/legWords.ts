import type { TFunction } from "i18next";
import { otherSide } from "@/lib";
import type { Analysis, Leg, TripRequest } from "@/types/trip";
import type { Phrases } from "./phrases";

/** A leg's own answer, for someone who rides only that. Its card and the shares show these same lines. */
export type LegWords = {
  places: string;
  /** Says that the answer is no order to move. */
  scope: string | null;
  answer: string;
  reversal: string | null;
  wait: string | null;
};

type TripFacts = { legs: Leg[]; analysis: Analysis; request: Pick<TripRequest, "waitsSec"> };

export function wordLegs({ legs, analysis, request }: TripFacts, t: TFunction, say: Phrases): LegWords[] {
  return analysis.perLeg.map(({ legIndex, recommendedSide: side, sunless, reversed }) => {
    const { from, to } = legs[legIndex];
    const waitSec = request.waitsSec?.[legIndex];
    return {
      places: say.between(from, to),
      scope: sunless ? null : t("result.legAlone"),
      answer: sunless ? t("result.legDark") : t(`headline.${side}`),
      reversal:
        reversed && side !== "either"
          ? t(otherSide(side) === analysis.overallSide ? "result.sameSeat" : "result.reversedLeg")
          : null,
      wait: waitSec ? t("wait.length", { duration: say.duration(waitSec), place: say.name(to) }) : null,
    };
  });
}

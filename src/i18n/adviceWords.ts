import type { TFunction } from "i18next";
import type { Advice, Change, Moves, Note, Sentence } from "@/lib";
import type { Clock } from "@/time/clock";
import type { Leg, Vehicle } from "@/types/trip";
import type { Phrases } from "./phrases";

/** Everything that the rider is told about the seat. Result and the shares show these same lines. */
export type AdviceWords = {
  worth: string[];
  hint: string;
  /** For a reader who has no plan to look at. */
  hintAlone: string;
  /** A seat with less sun than the marked one, and why. It stands with the hint, as the worth may need it. */
  offer: string | null;
  reasons: string[];
  moves: { title: string; steps: string[] } | null;
  notes: { kind: Note["kind"]; text: string }[];
};

type Voice = { t: TFunction; say: Phrases; clock: Clock };
type TripFacts = { vehicle: Vehicle; approximate: boolean; legs: Pick<Leg, "from">[] };

export function wordAdvice(
  advice: Advice,
  { vehicle, approximate, legs }: TripFacts,
  { t, say, clock }: Voice,
): AdviceWords {
  const period = ({ fromMs, toMs }: { fromMs: number; toMs: number }): { from: string; to: string } => ({
    from: clock.time(fromMs),
    to: clock.time(toMs),
  });

  function sentence(each: Sentence): string {
    if ("minutes" in each) return t("advice.train.tunnels", { count: each.minutes });
    if ("seatId" in each) return t(`advice.${each.key}`, { seat: t(`seat.${each.seatId}`) });
    return "fromMs" in each ? t(`advice.${each.key}`, period(each)) : t(`advice.${each.key}`);
  }
  const line = (sentences: Sentence[]): string => sentences.map(sentence).join(" ");

  function worthOf({ marked, worth }: Advice): string[] {
    if (!marked || !worth) return [];
    const yours = t("worth.yours", { sun: say.seatSun(marked, approximate) });
    if (!("seat" in worth)) return [yours, t(`worth.${worth.kind}`)];
    // The same words twice would say nothing.
    if (approximate && worth.seat.band === marked.band) return [yours];
    // In some languages the unit has a full stop of its own.
    return [
      yours,
      t(`worth.${worth.kind}`, { sun: say.seatSun(worth.seat, approximate, "bare") }).replace(/\.\.$/, "."),
    ];
  }

  function step({ atMs, side, legIndex, afterM, reversed }: Change): string {
    const where = { time: clock.time(atMs), place: say.name(legs[legIndex].from), distance: say.distance(afterM) };
    return t(`moves.${afterM === 0 ? "atStop" : "onTheWay"}.${reversed ? "across" : side}`, where);
  }

  function movesOf({ start, changes, savedMin }: Moves): AdviceWords["moves"] {
    const duration = t("units.minutes", { minutes: Math.round(savedMin) });
    const care = vehicle === "train" ? [] : [t(`moves.care.${vehicle}`)];
    return {
      title: approximate ? t("moves.savesSome") : t("moves.saves", { duration }),
      steps: [t("moves.start", { seat: t(`seat.${start.id}`) }), ...changes.map(step), ...care],
    };
  }

  function noteOf(note: Note): string {
    switch (note.kind) {
      case "reversal":
        return t(note.staySeated ? "note.reversalStay" : "note.reversal", {
          time: note.timesMs.map(clock.time).join("; "),
        });
      case "ferry":
        return t("note.ferry", period(note));
      case "glare":
        return t(vehicle === "car" ? "note.driverGlare" : "note.glare", period(note));
      case "lowSun":
        return t(`note.lowSun.${note.side ?? "across"}`, period(note));
      case "highSun":
        return t(`note.highSun.${vehicle === "train" ? "bus" : vehicle}`);
      default:
        return t(`note.${note.kind}`, { time: clock.time(note.atMs) });
    }
  }

  const offer = advice.reasons.find((reason) => reason.some((each) => "seatId" in each));
  return {
    worth: worthOf(advice),
    hint: line(advice.hint),
    hintAlone: line(advice.hint.filter(({ key }) => key !== "planMarks")),
    offer: offer ? line(offer) : null,
    reasons: advice.reasons.filter((reason) => reason !== offer).map(line),
    moves: advice.moves && movesOf(advice.moves),
    notes: advice.notes.map((note) => ({ kind: note.kind, text: noteOf(note) })),
  };
}

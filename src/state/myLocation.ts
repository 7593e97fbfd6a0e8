import { useState } from "react";
import { i18n } from "@/i18n";
import { findRider, type LocationProblem } from "@/services/location";
import { relay } from "@/services/relay";
import { deviceZone } from "@/time/zones";
import type { Place, Position } from "@/types/trip";
import { setPlace, useDraft } from "./draft";

/** "unnamed": the position is set, but the relay could not name it. */
type Status = "finding" | "unnamed" | LocationProblem;

/** The rider is where the device is, so its zone is the place's. */
function unnamedPlace({ lat, lng }: Position): Place {
  return { id: `at:${lat},${lng}`, name: i18n.t("location.here"), lat, lng, countryCode: null, timeZone: deviceZone() };
}

/** Makes the rider's position the origin. A status lasts only as long as the origin that it was about. */
export function useMyLocation(): { status: Status | null; locate: () => void } {
  const origin = useDraft((draft) => draft.origin);
  const [last, setLast] = useState<{ status: Status; origin: Place | null } | null>(null);

  async function locate(): Promise<void> {
    setLast({ status: "finding", origin });
    const fix = await findRider();
    if (typeof fix === "string") return setLast({ status: fix, origin });
    // A place chosen by hand in the meantime wins, and then the position need not leave the device.
    const overtaken = (): boolean => useDraft.getState().origin !== origin;
    if (overtaken()) return setLast(null);
    const { data } = await relay.reverse(fix.lat, fix.lng, { language: i18n.language });
    if (overtaken()) return setLast(null);
    const place = data ? { ...data, ...fix } : unnamedPlace(fix);
    setPlace("origin", place);
    setLast(data ? null : { status: "unnamed", origin: place });
  }

  return { status: last?.origin === origin ? last.status : null, locate: () => void locate() };
}

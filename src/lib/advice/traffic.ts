import type { Settings, Side } from "../../types/trip";

// ISO codes where traffic keeps left, from @rapideditor/country-coder 6.0.0, with GB added.
const KEEPS_LEFT = new Set(
  `AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GS GY HK HM ID IE IM IN JE JM JP KE KI KN KY LC LK
  LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL TO TT TV TZ UG VC VG VI WS
  ZA ZM ZW`.split(/\s+/),
);

/** The side of the road, or `null` when it is not known. The driver sits on the other side. */
export function trafficSideFor(choice: Settings["trafficSide"], countryCode: string | null): Side | null {
  if (choice !== "auto") return choice;
  if (!countryCode) return null;
  return KEEPS_LEFT.has(countryCode.toUpperCase()) ? "left" : "right";
}

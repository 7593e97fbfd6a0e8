import type { PlaceKind, Position } from "../../../src/types/trip";

/** Where a place lies. The zone says which side of a border the country code is good for. */
export type Surroundings = {
  district?: string;
  town?: string;
  region?: string;
  regionCode?: string;
  countryCode?: string;
  timeZone?: string;
};

/** One row of a place index. */
export type Entry = Position &
  Surroundings & {
    id: string;
    kind: PlaceKind;
    /** The main name first. */
    names: string[];
    /** Station codes, which find the place but are never shown. */
    codes?: string[];
    /** For a town, its population's order of magnitude. Other kinds take a place on the same scale. */
    rank: number;
  };

/** An entry as it is written. Its shapes are the points and lines by which a position near it finds it. */
export type NewEntry = Entry & { shapes: Position[][] };

export function isSettlement(kind: PlaceKind): boolean {
  return kind === "town" || kind === "village";
}

export function areaWordsText({ district, town, region, regionCode }: Surroundings): string {
  return [district, town, region, regionCode].join(" ");
}

export function rankOfPopulation(people: number): number {
  // Many villages have no count.
  return +Math.log10(Math.max(people, 300)).toFixed(2);
}

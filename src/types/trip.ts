export const VEHICLES = ["bus", "train", "car", "auto"] as const;
/** "auto" is the three-wheeled auto-rickshaw. */
export type Vehicle = (typeof VEHICLES)[number];

/** The vehicle's own left or right, looking forward. */
export type Side = "left" | "right";
export type SideChoice = Side | "either";
export type Exposure = Side | "ahead_behind" | "none_night";

export type Position = { lat: number; lng: number };

export const PLACE_KINDS = [
  "station",
  "stop",
  "town",
  "village",
  "neighbourhood",
  "street",
  "landmark",
  "position",
] as const;
/** "position" is where the rider stood or pasted, under the name of something near it. */
export type PlaceKind = (typeof PLACE_KINDS)[number];

export type Place = Position & {
  id: string;
  name: string;
  kind?: PlaceKind;
  /** Set when only a town could name a position, so that "Near Newport" can be said in any language. */
  nearTown?: string;
  /** District, town, region and country, which tell namesakes apart: "Kochi, Kerala, India". */
  area?: string;
  countryCode: string | null;
  /** IANA name. */
  timeZone: string;
};

/** What decides the way taken, at any time of day. */
export type Itinerary<P extends Position = Place> = { origin: P; stops: P[]; destination: P; vehicle: Vehicle };

export type TripRequest = Itinerary & {
  id: string;
  /** ISO 8601 with a zone offset. */
  departureAt: string;
  /** From departure to arrival, waits included. Absent means the path's own times. */
  tripSec?: number;
  /** One for each stop. */
  waitsSec?: number[];
};

export type PathLeg = {
  points: Position[];
  durationSec: number;
  distanceM: number;
  /** One per pair of points; absent means constant speed. */
  pieceDurationsSec?: number[];
  /** From point index, to point index. */
  tunnels?: [number, number][];
  ferries?: [number, number][];
  fromStation?: string;
  toStation?: string;
  /** The rider changes trains before this leg, so a sharp turn there is no reversal. */
  newTrain?: boolean;
};

/** A route with no departure time, so one path serves every time that is tried. */
export type RoutePath = { approximate: boolean; legs: PathLeg[] };

export type Segment = {
  startAt: string;
  startMs: number;
  durationSec: number;
  distanceM: number;
  /** Where the vehicle's front points, which is against the travel once a train has reversed. */
  bearingDeg: number;
  sunAzimuthDeg: number;
  sunElevationDeg: number;
  /** In (−180, 180]; positive is to the right. */
  relAngleDeg: number;
  exposure: Exposure;
  /** Seconds of side sun, scaled by the sun's height and by how squarely it meets the side. */
  weight: number;
  /** In a tunnel. */
  covered: boolean;
  onFerry: boolean;
  /** The duration, or 0 at night, in a tunnel and on a ferry. */
  sunlitSec: number;
  /** The train runs backwards. */
  reversed: boolean;
  start: Position;
  end: Position;
  /** The leg's points that lie between `start` and `end`, as arguments for `slice`. */
  innerPoints: [number, number];
};

export type TimedLeg = {
  index: number;
  points: Position[];
  durationSec: number;
  distanceM: number;
  startAt: string;
  endAt: string;
  segments: Segment[];
} & Pick<PathLeg, "fromStation" | "toStation">;

export type Leg = TimedLeg & { from: Place; to: Place };

export type BySide = Record<Side, number>;

/** Speaks as the vehicle leaves the leg's first place, for someone who boards there. */
export type LegVerdict = {
  legIndex: number;
  recommendedSide: SideChoice;
  shadeScore: number;
  sunLeftMin: number;
  sunRightMin: number;
  nightOnly: boolean;
  sunless: boolean;
  /** The train leaves facing the other way, so this leg's left is the origin's right. */
  reversed: boolean;
};

export type Analysis = {
  requestId: string;
  perLeg: LegVerdict[];
  overallSide: SideChoice;
  overallScore: number;
  nightOnly: boolean;
  /** No daylight but in tunnels or on ferries. */
  sunless: boolean;
  /** The summed weights that decide side and score. */
  weightedSec: BySide;
  /** Plain time with the sun on each side. */
  clockSec: BySide;
  /** Waits included. */
  durationSec: number;
};

export type SeatSun = { id: string; sunMin: number };

export type ScanPoint = {
  departureAt: string;
  score: number;
  side: SideChoice;
  nightOnly: boolean;
  sunless: boolean;
};

export type DepartureScan = {
  requestId: string;
  windowStart: string;
  windowEnd: string;
  stepMin: number;
  points: ScanPoint[];
};

export type RecentSearch = { id: string; request: TripRequest; usedAt: string; useCount: number };

export type Settings = {
  /** A language code, or "device" to follow the phone. */
  language: string;
  /** The side of the road. "auto" takes it from the origin's country. */
  trafficSide: Side | "auto";
  timeFormat: "h12" | "h24";
};

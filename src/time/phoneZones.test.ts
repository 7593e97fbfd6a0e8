import { execFileSync } from "node:child_process";

// A process takes its zone when it starts, so each phone is a process of its own.
const PROBE = `
  const zones = require("./zones.ts");
  const { clockFor } = require("./clock.ts");
  const { analyseTrip, sunEventsBetween } = require("../lib/index.ts");
  const typed = (wallClock, zone) => zones.isoInZone(zones.instantOf(wallClock, zone).utcMs, zone);
  const shown = (utcMs, zone) => clockFor("en-GB", "h24", zone, utcMs).time(utcMs);
  const points = [{ lat: 9.969, lng: 76.291 }, { lat: 10.515, lng: 76.208 }];
  const path = { approximate: false, legs: [{ points, durationSec: 5400, distanceM: 0 }] };
  const day = zones.localDay(Date.parse("2027-06-21T00:15+02:00"), "Europe/Amsterdam");
  const { sunriseMs } = sunEventsBetween(day.fromMs, day.toMs, { lat: 52.379, lng: 4.9 });
  console.log(JSON.stringify({
    phone: zones.deviceZone(),
    kochi: analyseTrip(path, { departureAt: typed("2027-03-20T09:00", "Asia/Kolkata"), vehicle: "bus" }).analysis.overallSide,
    sunrise: [zones.wallClockAt(sunriseMs, "Europe/Amsterdam").slice(0, 10), shown(sunriseMs, "Europe/Amsterdam")],
    shownInPhonesGap: shown(Date.parse("2027-03-13T21:00Z"), "Asia/Kolkata"),
    typedInPhonesGap: typed("2027-03-14T02:30", "Asia/Kolkata"),
    skipped: [typed("2027-03-28T02:30", "Europe/Berlin"), zones.instantOf("2027-03-28T02:30", "Europe/Berlin").skipped],
    repeated: typed("2027-10-31T02:30", "Europe/Berlin"),
    sydney: new Date(zones.instantOf("2027-03-15T09:00", "Australia/Sydney").utcMs),
    onBerlinTime: zones.isOnDeviceTime(Date.parse("2027-03-20T09:00Z"), "Europe/Paris"),
  }));
`;

test.each(["Europe/London", "America/New_York", "America/Los_Angeles", "Europe/Berlin", "Pacific/Kiritimati"])(
  "a phone in %s gives the same answers",
  (TZ) => {
    const options = { cwd: __dirname, env: { ...process.env, TZ }, encoding: "utf8" };
    expect(JSON.parse(execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", PROBE], options))).toEqual({
      phone: TZ,
      kochi: "left",
      sunrise: ["2027-06-21", "05:18"],
      shownInPhonesGap: "02:30",
      typedInPhonesGap: "2027-03-14T02:30:00+05:30",
      skipped: ["2027-03-28T03:30:00+02:00", true],
      repeated: "2027-10-31T02:30:00+02:00",
      sydney: "2027-03-14T22:00:00.000Z",
      onBerlinTime: TZ === "Europe/Berlin",
    });
  },
);

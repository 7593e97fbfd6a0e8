import {
  anHourAfter,
  defaultDepartureMs,
  hasPassed,
  instantOf,
  isKnownZone,
  isoInZone,
  localDay,
  wallClockAt,
} from "./zones";

const ms = Date.parse;

test.each([
  ["an ordinary time", "2027-03-20T08:00", "Asia/Kathmandu", "2027-03-20T08:00:00+05:45", false],
  ["a skipped time", "2027-03-28T02:30", "Europe/Berlin", "2027-03-28T03:30:00+02:00", true],
  ["the minute before a gap", "2027-03-28T01:59", "Europe/Berlin", "2027-03-28T01:59:00+01:00", false],
  ["the minute after a gap", "2027-03-28T03:00", "Europe/Berlin", "2027-03-28T03:00:00+02:00", false],
  ["a skipped half hour", "2027-10-03T02:15", "Australia/Lord_Howe", "2027-10-03T02:45:00+11:00", true],
  ["a repeated time", "2027-10-31T02:30", "Europe/Berlin", "2027-10-31T02:30:00+02:00", false],
  ["a repeated time in the west", "2027-11-07T01:30", "America/St_Johns", "2027-11-07T01:30:00-02:30", false],
  ["midnight past the date line", "2027-01-01T00:00", "Pacific/Kiritimati", "2027-01-01T00:00:00+14:00", false],
  ["a renamed zone", "2027-01-10T09:00", "Europe/Kyiv", "2027-01-10T09:00:00+02:00", false],
])("%s", (_, wallClock, zone, iso, skipped) => {
  expect(instantOf(wallClock, zone)).toEqual({ utcMs: ms(iso), skipped });
  expect(isoInZone(ms(iso), zone)).toBe(iso);
});

test.each(["Europe/London", "America/Santiago", "America/Havana", "Pacific/Auckland", "Africa/Casablanca"])(
  "a year of wall clocks in %s reads back, never later",
  (zone) => {
    const wrong = [];
    for (let utcMs = Date.UTC(2027, 0); utcMs < Date.UTC(2028, 0); utcMs += 170 * 60_000) {
      const back = instantOf(wallClockAt(utcMs, zone), zone);
      if (back.skipped || ![0, 3_600_000].includes(utcMs - back.utcMs)) wrong.push(utcMs);
    }
    expect(wrong).toEqual([]);
  },
);

test.each([
  ["2027-03-28", "Europe/Berlin", 23],
  ["2027-10-31", "Europe/Berlin", 25],
  ["2027-03-14", "America/Havana", 23],
])("%s in %s has %i hours", (date, zone, hours) => {
  const day = localDay(ms(`${date}T12:00Z`), zone);
  expect([day.date, (day.toMs - day.fromMs) / 3_600_000]).toEqual([date, hours]);
});

test("an unknown zone is told from a known one", () => {
  expect(["Asia/Dili", "Mars/Olympus", ""].map(isKnownZone)).toEqual([true, false, false]);
});

test("the default departure is now, rounded up to 5 minutes", () => {
  expect(defaultDepartureMs(ms("2027-03-20T08:00:01Z"))).toBe(ms("2027-03-20T08:05Z"));
  expect(defaultDepartureMs(ms("2027-03-20T08:05:00Z"))).toBe(ms("2027-03-20T08:05Z"));
});

test("a time has passed after 5 minutes", () => {
  expect([299_999, 300_000].map((nowMs) => hasPassed(0, nowMs))).toEqual([false, true]);
});

test("the return leaves an hour after the arrival as the clock shows it", () => {
  expect(anHourAfter(ms("2027-03-20T09:29:40Z"))).toBe(ms("2027-03-20T10:30Z"));
});

import { clockFor } from "./clock";

const kolkata = (time) => Date.parse(`2027-03-${time}+05:30`);
const clock = (format = "h24") => clockFor("en-GB", format, "Asia/Kolkata", kolkata("20T22:00"));

test("writes the trip's zone in either format", () => {
  expect(clock().time(kolkata("20T00:05"))).toBe("00:05");
  expect(clock("h12").time(kolkata("20T00:05"))).toMatch(/^12:05\sam$/);
});

test("rounds to the nearest minute unless seconds show", () => {
  expect(clock().time(kolkata("20T22:10:29"))).toBe("22:10");
  expect(clock().time(kolkata("20T22:10:30"))).toBe("22:11");
  expect(clock().withSeconds(kolkata("20T22:10:30"))).toBe("22:10:30");
});

test("adds the date on any other day than the departure's, also when rounding gets there", () => {
  expect(clock().time(kolkata("21T00:30"))).toMatch(/21 Mar.*00:30/);
  expect(clock().time(kolkata("19T23:30"))).toMatch(/19 Mar.*23:30/);
  expect(clock().time(kolkata("20T23:59:45"))).toMatch(/21 Mar.*00:00/);
  expect(clock().timeOnly(kolkata("21T00:30"))).toBe("00:30");
});

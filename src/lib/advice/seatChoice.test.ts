import { CABINS } from "../seats/cabins";
import { rateSeats, seatToMark } from "./seatChoice";

function rated(vehicle, minutes, rideMin = 60) {
  const sun = CABINS[vehicle].seats.map(({ id }) => ({ id, sunMin: minutes[id] ?? 30 }));
  return rateSeats(vehicle, sun, rideMin, null);
}

test.each([
  ["bus", "left", {}, "middle-left-window"],
  ["bus", "left", { "back-left-window": 20, "front-left-aisle": 0, "back-right-aisle": 0 }, "front-left-aisle"],
  ["bus", "left", { "back-left-window": 3, "front-left-aisle": 0 }, "back-left-window"],
  ["bus", "left", { "back-left-window": 3.1, "front-left-aisle": 0 }, "front-left-aisle"],
  ["train", "right", { "right-window": 6.2, "right-aisle": 5.8 }, "right-aisle"],
  ["bus", "either", { "front-right-aisle": 20, "back-left-window": 0 }, "back-left-window"],
  ["car", "right", { "front-right": 0, "rear-middle": 0 }, "rear-right"],
  ["car", "either", { "front-right": 0, "rear-middle": 20 }, "rear-middle"],
  ["auto", "left", { middle: 0 }, "left"],
  ["auto", "either", { right: 0 }, "right"],
])("for an hour, a %s on %s with %j marks %s", (vehicle, side, minutes, id) => {
  expect(seatToMark({ vehicle, side, seats: rated(vehicle, minutes), rideMin: 60 }).id).toBe(id);
});

test("a band is a share of the ride, whatever the other seats get", () => {
  const bands = (minutes, rideMin) => rated("auto", minutes, rideMin).map((seat) => seat.band);
  expect(bands({ left: 9.9, middle: 10, right: 35 }, 100)).toEqual(["little", "some", "most"]);
  expect(bands({ left: 4, middle: 5, right: 9 }, 10)).toEqual(["most", "most", "most"]);
});

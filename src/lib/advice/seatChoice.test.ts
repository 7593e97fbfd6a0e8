import { CABINS } from "../seats/cabins";
import { rateSeats, seatToMark, shadierSeat } from "./seatChoice";

function rated(vehicle, minutes, driverSide = null, otherwise = 30) {
  const seats = CABINS[vehicle].seats.map(({ id }) => ({ id, sunMin: minutes[id] ?? otherwise }));
  return rateSeats({ vehicle, seats }, 60, driverSide);
}

test.each([
  ["bus", "left", {}, "middle-left-window"],
  ["bus", "left", { "back-left-window": 20, "front-left-aisle": 0 }, "back-left-window"],
  ["bus", "either", { "front-right-aisle": 20, "back-left-window": 0 }, "front-right-aisle"],
  ["train", "either", { "right-aisle": 29.9 }, "right-aisle"],
  ["car", "right", { "front-right": 0, "rear-middle": 0 }, "rear-right"],
  ["car", "either", { "front-right": 0, "rear-middle": 20 }, "rear-middle"],
  ["auto", "either", { left: 0 }, "middle"],
])("a %s on %s with %j marks %s", (vehicle, side, minutes, id) => {
  expect(seatToMark(vehicle, side, rated(vehicle, minutes)).id).toBe(id);
});

test.each([
  ["a third and 5 minutes less", "train", { "left-window": 15, "left-aisle": 10 }, null, "left-aisle"],
  ["under a third less", "train", { "left-aisle": 21 }, null, undefined],
  ["under 5 minutes less", "train", { "left-window": 4.9, "left-aisle": 0 }, null, undefined],
  ["the same side first", "train", { "left-aisle": 15, "right-aisle": 0 }, null, "left-aisle"],
  ["the front passenger's", "car", { "front-left": 0 }, "right", "front-left"],
  ["never the driver's", "car", { "front-left": 0 }, "left", undefined],
  ["no front seat when the driver's is unknown", "car", { "front-left": 0, "front-right": 0 }, null, undefined],
])("offers: %s", (_, vehicle, minutes, driverSide, id) => {
  const seats = rated(vehicle, minutes, driverSide);
  expect(shadierSeat(vehicle, seatToMark(vehicle, "left", seats), seats)?.id).toBe(id);
});

test("bands follow the sunniest seat, unless even that one gets little", () => {
  const bands = (minutes) => rated("auto", minutes).map((seat) => seat.band);
  expect(bands({ left: 2, middle: 15, right: 40 })).toEqual(["little", "some", "most"]);
  expect(bands({ left: 0, middle: 1, right: 2 })).toEqual(["little", "little", "little"]);
});

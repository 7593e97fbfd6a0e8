import { post, serve, serveMap } from "../../testing/processes";
import { agreementWith, scheduledRides } from "../../testing/rides";
import { sharedPath } from "../../testing/shared";
import { describeWith, ROAD_TOOLS } from "../testing/needs";

describeWith(["the shared data", ...ROAD_TOOLS], "beside public timetables", () => {
  test("on a map, 80% of rides are within 1.5 times, 97% have the line's side, and none the opposite", async () => {
    const rides = scheduledRides().filter(({ map }) => map);
    const relay = await serveMap([...new Set(rides.map(({ map }) => sharedPath(`data/osm/${map}.osm.pbf`)))]);
    const found = await agreementWith(rides, (ride) => post(`${relay.url}/api/route`, ride)).finally(relay.stop);
    expect(found.onTimePercent).toBeGreaterThanOrEqual(80);
    expect(found.sameSidePercent).toBeGreaterThanOrEqual(97);
    expect(found.opposite).toBe(0);
  }, 180_000);

  test.each(["bus", "train"])("in the try-out, 70%% of rides by %s are within 1.5 times", async (vehicle) => {
    const rides = scheduledRides().filter((ride) => ride.vehicle === vehicle && !ride.map);
    const relay = await serve();
    const found = await agreementWith(rides, (ride) => post(`${relay.url}/api/route`, ride)).finally(relay.stop);
    expect(found.onTimePercent).toBeGreaterThanOrEqual(70);
  });
});

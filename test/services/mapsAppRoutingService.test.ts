import { createMapsAppRoutingService } from "../../src/services/mapsAppRoutingService";
import { SYDNEY } from "../support/factories";

it("estimates the straight line at 50 km/h", () => {
  const routing = createMapsAppRoutingService({}, { os: "android", version: 35 });

  const estimate = routing.estimateRoute({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

  expect(estimate).toEqual({
    distanceKm: expect.closeTo(111.19),
    durationMs: expect.closeTo(8_006_035, -1),
  });
});

it.each([
  [
    "android",
    35,
    "https://www.google.com/maps/dir/?api=1&destination=-33.87000%2C151.21000&travelmode=driving",
  ],
  ["ios", "18.3.2", "https://maps.apple.com/?daddr=-33.87000%2C151.21000&dirflg=d"],
  [
    "ios",
    "18.10",
    "https://maps.apple.com/directions?destination=-33.87000%2C151.21000&mode=driving",
  ],
  [
    "ios",
    "26.0",
    "https://maps.apple.com/directions?destination=-33.87000%2C151.21000&mode=driving",
  ],
])("opens a URL without an origin on %s %s", async (os, version, expectedUrl) => {
  const links = { openExternalApp: jest.fn() };

  await createMapsAppRoutingService(links, { os, version }).openDirections(SYDNEY);

  expect(links.openExternalApp).toHaveBeenCalledWith(expectedUrl);
});

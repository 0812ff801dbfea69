import { createStationRecords } from "../../dev/fakes/orbits/stations";
import { summarizePasses } from "../../dev/inspect/summarizePasses";
import { SIMULATED_USER } from "../../dev/scenarios";

it.each(["2027-01-11T02:00:00Z", "2027-04-02T11:30:00Z", "2027-06-21T19:00:00Z"])(
  "gives the simulated user a visible ISS pass when the simulation starts at %s",
  (startTime) => {
    const startedAt = Date.parse(startTime);
    const [iss] = createStationRecords(startedAt);

    expect(summarizePasses(iss, SIMULATED_USER, startedAt)).toContainEqual(
      expect.objectContaining({ isVisible: true }),
    );
  },
);

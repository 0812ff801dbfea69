// A child process of incidentFeeds.test.ts: a process reads its time zone once, when it starts.
import { CAPTURES, loadCapture } from "./incidentCaptures";

void Promise.all(Object.keys(CAPTURES).map((name) => loadCapture(name))).then((results) => {
  const incidents = results.flatMap(({ records }) => records);
  process.stdout.write(
    JSON.stringify({ offsetMinutes: new Date(0).getTimezoneOffset(), incidents }),
  );
});

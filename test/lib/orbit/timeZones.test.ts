import { execFileSync } from "node:child_process";

const SCRIPT = `
  const { parseEpoch } = require("./src/lib/orbit/omm.ts");
  console.log(String(parseEpoch("2025-03-26T05:19:34.116960")));
`;

// A process reads its time zone once, so each zone needs its own.
it.each(["UTC", "Australia/Sydney"])(
  "edge case 16: reads an epoch without a suffix as the same instant under TZ=%s",
  (timeZone) => {
    const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", SCRIPT], {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    });

    expect(Number(output)).toBe(Date.parse("2025-03-26T05:19:34.116Z"));
  },
);

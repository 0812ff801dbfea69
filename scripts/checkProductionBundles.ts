// Exports the production Hermes bundles and fails unless they are small and free of dev tooling.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../output/production");
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\/|maplibre|react-native-web/;
// The label of the dev entries; finding it in the bytecode needs no source map.
const DEV_MARKER = "Simulated data";

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert(fileName, `Expected a .hbc file in ${directory}`);
  const bytecode = readFileSync(path.join(directory, fileName));
  const { sources } = JSON.parse(readFileSync(path.join(directory, `${fileName}.map`), "utf8")) as {
    sources: string[];
  };
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert(sources.includes("/src/App.tsx"), `Expected /src/App.tsx among the ${platform} sources`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(!bytecode.includes(DEV_MARKER), `The ${platform} bundle contains "${DEV_MARKER}"`);
  assert(
    bytecode.length < MAX_BUNDLE_BYTE_COUNT,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTE_COUNT} bytes`,
  );
}

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  { stdio: ["ignore", "ignore", "inherit"] },
);
checkBundle("ios");
checkBundle("android");

const { getConfig } = require("expo/config");
const { existsSync } = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

// Expo loads environment files from this directory only.
const environmentPath = path.join(ROOT_DIRECTORY, ".env.local");
if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);

// This project only serves JavaScript to a development build of the root project.
const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } = getConfig(
  ROOT_DIRECTORY,
  { skipPlugins: true },
).exp;

module.exports = { name, slug, scheme, version, platforms, userInterfaceStyle, extra };

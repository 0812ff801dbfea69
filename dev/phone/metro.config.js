const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
// Without this, edits under src/ are not detected.
config.watchFolders = [path.resolve(__dirname, "../..")];

module.exports = config;

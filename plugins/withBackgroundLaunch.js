const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    reactNativeFactory = factory\n";

// The delay lets a launch from the home screen connect its scene first, after which the call does
// nothing. In a debug build the development launcher owns the host.
const HOST_START = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif
`;

/**
 * Loads the JavaScript when iOS launches the app for a background check. With scene support, Expo
 * starts React Native only when a scene connects, and a background launch need not connect one.
 */
function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`Expected "${ANCHOR.trim()}" in AppDelegate.swift`);
    }
    if (!contents.includes(HOST_START)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + HOST_START);
    }
    return modConfig;
  });
}

module.exports = withBackgroundLaunch;

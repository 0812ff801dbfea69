const TRANSFORMED_PACKAGES = [
  // Its scroll handlers become worklets only through the Babel plugin.
  "@gorhom",
  "@rnmapbox",
  "@notifee",
  "lucide-react-native",
  "axios",
  "react-native-toast-message",
];

const SOURCE_PATTERN = "\\.[jt]sx?$";

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ["<rootDir>/output", "<rootDir>/dev/browser/dist"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpPropertyTests.ts"],
};

function resolvePatterns(patterns) {
  return patterns.map((pattern) => `<rootDir>/${pattern}`);
}

/** Returns a project for tests that import no React Native module (`*.test.ts`). */
function createLogicProject(displayName, patterns) {
  return {
    ...COMMON_OPTIONS,
    displayName,
    testEnvironment: "node",
    testMatch: resolvePatterns(patterns),
    transform: {
      [SOURCE_PATTERN]: [
        "babel-jest",
        { presets: [["@react-native/babel-preset", { enableBabelRuntime: false }]] },
      ],
    },
  };
}

/** Returns a project for tests that run under the preset of `platform` (`*.test.tsx`). */
function createPhoneProject(platform, patterns) {
  const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");
  // The project has no Babel configuration file, which only the default preset allows for.
  const [transformer, babelOptions] = transform[SOURCE_PATTERN];
  const babelTransform = [
    transformer,
    { ...babelOptions, caller: { ...babelOptions.caller, platform } },
  ];
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: resolvePatterns(patterns),
    resolver: "react-native-worklets/jest/resolver.js",
    // Metro uses this entry too. In the CommonJS build, worklets capture all of React Native.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@rnmapbox/maps/setup-jest",
      "<rootDir>/test/support/setUpNativeMocks.ts",
    ],
    transform: { [SOURCE_PATTERN]: babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = { createLogicProject, createPhoneProject };

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const NO_TOOLING = {
  regex: "(^|/)(dev|test|bench)/",
  message: "src/ must not import dev/, test/ or bench/.",
};
const NO_DEVICE_SERVICES = {
  regex: "/device/|^@rnmapbox/|^@notifee/",
  message: "Only entries import services/device/ and the native libraries behind it.",
};
const NO_REACT = {
  regex: "^(react|expo|@react-|@gorhom|lucide)|/(components|hooks|screens|navigation)/",
  message: "This directory must not import React, React Native or components.",
};
const NO_EFFECTS = {
  regex: "/(services|stores|polling|feeds)/",
  message: "lib/ and models/ must not import services, stores, pollers or feeds.",
};
const NO_BARREL_IMPORTS = {
  regex: "^(lucide-react-native|date-fns)$",
  allowTypeImports: true,
  message: "Import the single module; the package root adds megabytes to the bundle.",
};

function restrictImports(files, patterns) {
  const options = { patterns: [NO_TOOLING, NO_BARREL_IMPORTS, ...patterns] };
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", options] } };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "output/", "android/", "ios/"]),
  expoConfig,
  {
    // TypeScript and Jest resolve every import; these rules would repeat that work slowly.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.ts", "{src,dev,bench,scripts}/**/*.{ts,tsx}"],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports(["src/**/*.{ts,tsx}"], [NO_DEVICE_SERVICES]),
  restrictImports(["src/services/device/**/*.{ts,tsx}"], []),
  restrictImports(["src/{feeds,polling,stores}/**/*.ts"], [NO_DEVICE_SERVICES, NO_REACT]),
  restrictImports(["src/{lib,models}/**/*.ts"], [NO_DEVICE_SERVICES, NO_REACT, NO_EFFECTS]),
  {
    files: ["test/**", "plugins/**", "**/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);

const { createLogicProject, createPhoneProject } = require("./test/support/jestProjects");

module.exports = {
  testTimeout: 60_000,
  projects: [
    createLogicProject("logic", [
      "test/{lib,feeds,polling,stores,services,dev,theme}/**/*.test.ts",
    ]),
    createPhoneProject("ios", ["test/{acceptance,components,screens,services}/**/*.test.tsx"]),
    createPhoneProject("android", ["test/{acceptance,services}/**/*.test.tsx"]),
  ],
};

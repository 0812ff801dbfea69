const { createLogicProject, createPhoneProject } = require("./test/support/jestProjects");

module.exports = {
  testTimeout: 120_000,
  projects: [
    createLogicProject("captures", ["test/captures/**/*.test.ts"]),
    createPhoneProject("ios", ["test/captures/**/*.test.tsx"]),
  ],
};

import { version } from "../../package.json";
import { createAxiosHttpClient } from "../../src/services/axiosHttpClient";
import { runInspect } from "./runInspect";

const contact = process.env.USER_AGENT_CONTACT;
const userAgent = contact ? `Skyvane/${version} (${contact})` : `Skyvane/${version}`;

void runInspect(process.argv.slice(2), createAxiosHttpClient(userAgent)).then((result) => {
  process.stdout.write(result.stdout);
  process.stderr.write(result.stderr);
  process.exitCode = result.exitCode;
});

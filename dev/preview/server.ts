import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import serveStatic from "serve-static";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/browser/dist");

export interface PreviewServer {
  baseUrl: string;
  close: () => void;
}

/** Exports the browser preview and serves it on loopback, unless `PREVIEW_URL` names a server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { baseUrl: process.env.PREVIEW_URL, close: () => undefined };
  execFileSync("npx", ["expo", "export", "--platform", "web", "dev/browser"], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: "production" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const serveFile = serveStatic(EXPORT_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}`, close: () => server.close() };
}

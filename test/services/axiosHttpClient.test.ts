import { once } from "node:events";
import { createServer } from "node:http";

import { createAxiosHttpClient, MAX_BODY_BYTE_COUNT } from "../../src/services/axiosHttpClient";

let server;

async function requestFrom(handleRequest, timeoutMs = 20_000) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}/`;
  return createAxiosHttpClient("Skyvane/1.0.0").getText({ url, timeoutMs });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it("resolves with a JSON body as unparsed text", async () => {
  const body = await requestFrom((request, response) => response.end('{"ac":[]}'));

  expect(body).toBe('{"ac":[]}');
});

it("identifies the app in the User-Agent header", async () => {
  const body = await requestFrom((request, response) =>
    response.end(request.headers["user-agent"]),
  );

  expect(body).toBe("Skyvane/1.0.0");
});

it.each([204, 429])("rejects status %s with that status", async (status) => {
  const result = requestFrom((request, response) => response.writeHead(status).end());

  await expect(result).rejects.toMatchObject({ kind: "http-status", status });
});

it("rejects with a timeout when the body never ends", async () => {
  const result = requestFrom((request, response) => response.write("{"), 50);

  await expect(result).rejects.toMatchObject({ kind: "timeout" });
});

it("rejects with a network error when the connection drops", async () => {
  const result = requestFrom((request) => request.socket.destroy());

  await expect(result).rejects.toMatchObject({ kind: "network" });
});

it("refuses a body of one byte over 16 MB", async () => {
  const result = requestFrom((request, response) =>
    response.end(Buffer.alloc(MAX_BODY_BYTE_COUNT + 1, " ")),
  );

  await expect(result).rejects.toMatchObject({ kind: "oversized-body" });
});

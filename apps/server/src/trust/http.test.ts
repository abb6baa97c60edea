import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { routeAddress, routeNames, routes } from "@tabletop/domain";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { outcome } from "../testing/checks";
import { password } from "../testing/community";
import { rawCall } from "../testing/raw-call";
import { scratchFolder } from "../testing/storage";
import { startServer } from "../testing/test-server";

const page = "<!doctype html><title>The app</title>";
const script = "_expo/entry-0123456789abcdef0123456789abcdef.js";
let server;

beforeAll(async () => {
  const webRoot = path.join(scratchFolder(), "web");
  mkdirSync(path.join(webRoot, "_expo"), { recursive: true });
  writeFileSync(path.join(webRoot, "index.html"), page);
  writeFileSync(path.join(webRoot, script), "start()");
  writeFileSync(path.join(webRoot, "../secret.txt"), "Not for the web");
  server = await startServer({}, { webRoot });
});
afterAll(() => server.close());

describe("the web build", () => {
  test.each([
    "/",
    "/app",
    "/app/",
    "/app/verify?token=abc",
    "/app/listings/42/edit",
    "/app/users/j.doe",
    "/app/_expo",
    "/app/_expo/",
    "/app/index.html/more",
    "/app/..%2fsecret.txt",
    "/app//secret.txt",
    "/app/%00",
    `/app/${"x".repeat(300)}`,
  ])("%.40s serves the app", async (address) => {
    const response = await fetch(server.url + address);
    expect([response.status, await response.text()]).toEqual([200, page]);
    expect(response.headers.get("content-type")).toMatch(/^text\/html/);
    expect(response.headers.get("cache-control")).toBe("no-cache");
  });

  test("pages can't be framed, run outside scripts or pass a mailed token on", async () => {
    const { headers } = await fetch(`${server.url}/app/reset-password?token=abc`);
    expect(headers.get("content-security-policy").split(";")).toEqual(
      expect.arrayContaining(["script-src 'self'", "frame-ancestors 'self'", "object-src 'none'"]),
    );
    expect(headers.get("referrer-policy")).toBe("no-referrer");
    expect(headers.get("x-content-type-options")).toBe("nosniff");
  });

  test("files named by their content are kept for good", async () => {
    const response = await fetch(`${server.url}/app/${script}`);
    expect(await response.text()).toBe("start()");
    expect(response.headers.get("cache-control")).toContain("immutable");
  });
});

test.each([
  ["GET", "/nothing"],
  ["GET", "/mail/"],
  ["POST", "/app/verify"],
  ["DELETE", "/health"],
])("%s %s is not_found, in the API's own shape", async (method, address) => {
  const response = await fetch(server.url + address, { method });
  expect([response.status, (await response.json()).code]).toEqual([404, "not_found"]);
});

test("the OpenAPI document has every route, with its input, answer and need of a token", async () => {
  const text = await (await fetch(`${server.url}/openapi.json`)).text();
  const { paths, components } = JSON.parse(text);

  for (const name of routeNames) {
    const { method, path: address } = routeAddress(name);
    const { access, body, upload, query } = routes[name];
    const operation = paths[address.replace(":id", "{id}")][method.toLowerCase()];
    expect(operation.operationId).toBe(name);
    expect(operation.security.length > 0, `route ${name}`).toBe(access !== "anyone");
    expect("requestBody" in operation, `route ${name}`).toBe(Boolean(body ?? upload));
    expect(Object.keys(operation.responses).join(), `route ${name}`).toMatch(/^20[014],default$/);
    const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === "query");
    expect(inQuery.map((parameter) => parameter.name)).toEqual(Object.keys(query?.shape ?? {}));
  }
  for (const [, schema] of text.matchAll(/"#\/components\/schemas\/(\w+)"/g))
    expect(components.schemas).toHaveProperty(schema);
});

test("logs name a failure, but hold no password, token or message text", async () => {
  const { gm, conversationId } = await server.formParty();
  const { send } = await gm.connect();
  const query = (text) => server.context.db.$client.query(text);
  const tables = ["messages", "logins", "users"];
  server.printed.length = 0;
  // PostgreSQL quotes the whole row in such a refusal, and Drizzle the query's values.
  for (const table of tables)
    await query(`alter table ${table} add constraint broken check (false) not valid`);

  const ack = await send(conversationId, "The butler did it");
  const outcomes = [await outcome(server.logIn(gm)), await outcome(server.signUp())];
  await rawCall(server, "logIn", { body: `{"password":"${password}"` });
  await fetch(`${server.url}/app/verify?token=${gm.token}`);
  for (const table of tables) await query(`alter table ${table} drop constraint broken`);

  expect([ack.error.code, ...outcomes]).toEqual(["server_error", "server_error", "server_error"]);
  const log = server.printed.join("");
  expect(log.match(/Unexpected failure/g)).toHaveLength(3);
  for (const secret of ["butler", password, "argon2", gm.token, "@example.com"])
    expect(log).not.toContain(secret);
});

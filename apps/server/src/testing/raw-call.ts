import { routeAddress } from "@tabletop/domain";

/** Calls a route with exactly this text, as a careless or outside client might. */
export async function rawCall(server, name, { token, id = "", search = "", body, headers } = {}) {
  const { method, path } = routeAddress(name);
  const response = await fetch(server.url + path.replace(":id", id) + search, {
    method,
    body,
    headers: { "content-type": "application/json", authorization: `Bearer ${token}`, ...headers },
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

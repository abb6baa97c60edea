import { once } from "node:events";
import { createServer } from "node:http";

import { plainPicture } from "./pictures";

export function sheetLink(id) {
  return `https://www.dndbeyond.com/characters/${id}`;
}

export function sheetPath(id) {
  return `/character/v5/character/${id}`;
}

/** Six values as the site lists them, from Strength to Charisma. */
export function scoreList(values) {
  return values.map((value, index) => ({ id: index + 1, name: null, value }));
}

/** A sheet's `data`: a level 3 wizard with art, whose final Intelligence is 17. */
export function sampleSheet(changes = {}) {
  return {
    name: "Isolde Quill",
    username: "site-account-name",
    decorations: { avatarUrl: "https://www.dndbeyond.com/avatars/1/2/isolde.png?width=150" },
    classes: [{ level: 3, definition: { name: "Wizard" } }],
    stats: scoreList([8, 14, 13, 15, 12, 10]),
    modifiers: { race: [{ type: "bonus", subType: "intelligence-score", value: 2 }] },
    ...changes,
  };
}

function envelope(status, data) {
  return (response) =>
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(JSON.stringify({ id: 0, success: status === 200, message: "", data, pagination: null }));
}

/**
 * Stands in for D&D Beyond on loopback; give its `url` as SHEET_SITE_URL. Any path under /avatars/
 * is a portrait, and any character that has not been published is a 404.
 */
export async function startSheetSite() {
  const portrait = await plainPicture("rebeccapurple", 150).png().toBuffer();
  const answers = new Map();
  const requests = [];

  const server = createServer((request, response) => {
    requests.push(request.url);
    const [path] = request.url.split("?");
    if (answers.has(path)) answers.get(path)(response);
    else if (path.startsWith("/avatars/")) response.end(portrait);
    else envelope(404, null)(response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  /** From now on, `respond` is given the Node response to each request for this path. */
  const answer = (path, respond) => void answers.set(path, respond);
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Every path and query asked for so far. */
    requests,
    answer,
    publish: (id, data = sampleSheet()) => answer(sheetPath(id), envelope(200, data)),
    makePrivate: (id) =>
      answer(sheetPath(id), envelope(403, { serverMessage: "Unauthorized Access Attempt." })),
    dropConnection: (id) => answer(sheetPath(id), (response) => response.destroy()),
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}

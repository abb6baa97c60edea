import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { limits } from "@tabletop/domain";
import sharp from "sharp";
import { expect, test } from "vitest";

import { download, plainPicture, pngBlob } from "../../testing/pictures";
import { serverForTests } from "../../testing/test-server";

const server = serverForTests();

const upload = (owner, bytes) => owner.api.setAvatar({ body: new Blob([bytes]) });

test("a phone photo comes out small, upright and without its location", async () => {
  // Stored on its side: the red left half belongs at the top.
  const redHalf = await plainPicture("red", 600, 900).png().toBuffer();
  const photo = await plainPicture("blue", 1200, 900)
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 12/1" } })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const { avatarUrl } = await upload(await server.signUp(), photo);

  const { bytes, headers } = await download(server, avatarUrl);
  expect(headers.get("content-type")).toBe("image/webp");
  expect(headers.get("cache-control")).toContain("immutable");
  const { width, height, exif, xmp, orientation } = await sharp(bytes).metadata();
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 384, height: 384 });
  const isRed = async (left, top) =>
    (await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())[0] > 200;
  expect([await isRed(370, 10), await isRed(10, 370)]).toEqual([true, false]);
});

test.each(["png", "webp", "gif", "avif"])("a %s is accepted", async (format) => {
  const picture = await plainPicture("teal", 32).toFormat(format).toBuffer();
  expect((await upload(await server.signUp(), picture)).avatarUrl).toMatch(/^\/images\//);
});

test("a replaced or removed picture is deleted", async () => {
  const { api } = await server.signUp();
  const first = await api.setAvatar({ body: await pngBlob("red") });
  const second = await api.setAvatar({ body: await pngBlob("blue") });
  expect((await download(server, first.avatarUrl)).status).toBe(404);
  expect((await download(server, second.avatarUrl)).status).toBe(200);

  expect((await api.removeAvatar()).avatarUrl).toBeNull();
  expect((await download(server, second.avatarUrl)).status).toBe(404);
});

test.each([
  ["text", () => "Not a picture", "isn't a picture"],
  ["nothing", () => "", "isn't a picture"],
  ["an SVG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', "isn't a"],
  ["half a PNG", async () => (await pngBlob()).slice(0, 300), "isn't a picture"],
  ["too many bytes", () => Buffer.alloc(limits.imageBytes + 1), "too large"],
  ["too many pixels", () => plainPicture("red", 7100).jpeg().toBuffer(), "50 megapixels"],
])("%s is refused, and the old picture stays", async (_case, make, words) => {
  const owner = await server.signUp();
  const before = await upload(owner, await pngBlob());
  await expect(upload(owner, await make())).rejects.toThrow(words);
  expect((await owner.api.getStatus()).user).toEqual(before);
});

test("a JSON string is never read as the name of a file", async () => {
  const file = path.join(server.storage.DATA_DIR, "picture.png");
  writeFileSync(file, await plainPicture().png().toBuffer());
  const response = await fetch(`${server.url}/me/avatar`, {
    method: "PUT",
    headers: {
      authorization: `Bearer ${(await server.signUp()).token}`,
      "content-type": "application/json",
    },
    body: JSON.stringify(file),
  });
  expect(response.status).toBe(400);
});

test("an unknown or malformed id is not found", async () => {
  for (const id of [randomUUID(), "nonsense"])
    expect((await download(server, `/images/${id}`)).status).toBe(404);
});

import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";

import { outcome, times } from "../../testing/checks";
import { signUpModerator } from "../../testing/moderator";
import { download } from "../../testing/pictures";
import { serverForTests } from "../../testing/test-server";

const server = serverForTests();
let moderator;
let frames;

beforeAll(async () => {
  moderator = await signUpModerator(server);
  frames = (await moderator.api.listFrames()).items;
});

const award = (member, frame = frames[0]) =>
  moderator.api.awardFrame({ body: { userId: member.id, frameId: frame.id, reason: "Kindness" } });
const revoke = ({ id }) => moderator.api.revokeFrame({ id });
const wear = (member, frame = frames[0]) =>
  member.api.updateMe({ body: { activeFrameId: frame.id } });
const wornBy = async ({ id }) => (await moderator.api.getProfile({ id })).frame;

test("at least six frames ship, each a 256-pixel PNG that is clear where the avatar shows", async () => {
  expect(frames.length).toBeGreaterThanOrEqual(6);
  for (const { imageUrl } of frames) {
    const picture = sharp((await download(server, imageUrl)).bytes);
    expect(await picture.metadata()).toMatchObject({ format: "png", width: 256, height: 256 });
    const alpha = await picture.extractChannel("alpha").raw().toBuffer();
    const radiusAt = (index) => Math.hypot((index % 256) - 127.5, Math.floor(index / 256) - 127.5);
    expect(alpha.some((value, index) => radiusAt(index) < 92 && value > 0)).toBe(false);
    expect(alpha.includes(255)).toBe(true);
  }
});

test("a member hears of an award, wears it, and others see it", async () => {
  const member = await server.signUp();
  const device = await member.connect();
  expect(await outcome(wear(member))).toBe("invalid");

  expect(await award(member)).toMatchObject({ frame: frames[0], awardedBy: moderator.id });

  await device.hears("account:update");
  expect((await member.api.listMyFrames()).items).toEqual([frames[0]]);
  expect(await wornBy(member)).toBeNull();
  await wear(member);
  expect((await member.post()).gm.frame).toEqual(frames[0]);
  expect(await outcome(wear(member, frames[1]))).toBe("invalid");
});

test("awarding twice makes one award, and unknown people or frames are not found", async () => {
  const member = await server.signUp();
  const awards = await Promise.all(times(5, () => award(member)));
  expect(new Set(awards.map(({ id }) => id)).size).toBe(1);
  expect(await outcome(award(member, { id: randomUUID() }))).toBe("not_found");
  expect(await outcome(award({ id: randomUUID() }))).toBe("not_found");
});

test("revoking takes off that frame and no other", async () => {
  const member = await server.signUp();
  const [first, second] = [await award(member), await award(member, frames[1])];
  await wear(member);

  await revoke(second);
  expect(await wornBy(member)).toEqual(frames[0]);
  expect((await revoke(first)).revokedAt).not.toBeNull();
  expect(await wornBy(member)).toBeNull();
  expect((await member.api.listMyFrames()).items).toEqual([]);

  await award(member);
  await wear(member);
  await revoke(first);
  expect(await wornBy(member)).toEqual(frames[0]);
});

test("a frame put on while it is revoked never stays on", async () => {
  const member = await server.signUp();
  for (let round = 0; round < 15; round++) {
    const given = await award(member);
    await Promise.all([revoke(given), ...times(3, () => outcome(wear(member)))]);
    expect(await wornBy(member)).toBeNull();
  }
});

import { describe, expect, test } from "vitest";

import { outcome } from "../../testing/checks";
import { signUpModerator } from "../../testing/moderator";
import { serverForTests } from "../../testing/test-server";
import { botId } from "../users/public-user";

const server = serverForTests();

describe("profiles", () => {
  test("a change reaches the owner's other devices and the public profile, without the address", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const device = await owner.connect();
    const body = { displayName: "Wren Q", bio: "Takes notes.", timezoneOverride: "Asia/Tokyo" };

    const changed = await owner.api.updateMe({ body: { ...body, notifyMessages: false } });

    expect(changed).toMatchObject({ ...body, notifyMessages: false, notifyApplications: true });
    await device.hears("account:update");
    expect(await other.api.getProfile({ id: owner.id })).toEqual({
      id: owner.id,
      displayName: "Wren Q",
      bio: "Takes notes.",
      timezone: "Asia/Tokyo",
      avatarUrl: null,
      frame: null,
      role: "user",
      characters: [],
      campaigns: [],
      blockedByMe: false,
    });
  });

  test("fields that are not the owner's to set change nothing", async () => {
    const { api } = await server.signUp({ verified: false });
    const { user } = await api.getStatus();
    expect(await api.updateMe({ body: { role: "moderator", emailVerified: true } })).toEqual(user);
    expect(await outcome(api.updateMe({ body: { displayName: "deleted  USER" } }))).toBe("invalid");
  });

  test("campaigns are the visible listings run or joined", async () => {
    const { listing: joined, players, gm } = await server.formParty();
    const [player] = players;
    const [run, hidden, deleted] = [await player.post(), await player.post(), await player.post()];
    await player.applyTo(await gm.post());
    await player.api.deleteListing({ id: deleted.id });
    await (await signUpModerator(server)).api.hideListing({ id: hidden.id });

    const seenBy = async ({ api }) =>
      (await api.getProfile({ id: player.id })).campaigns.map(({ id }) => id);
    expect(await seenBy(gm)).toEqual([run.id, joined.id]);
    expect(await seenBy(player)).toEqual([hidden.id, run.id, joined.id]);
  });

  test("a deletion request takes it out of view until the next login", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    await owner.api.requestDeletion();
    expect(await outcome(other.api.getProfile({ id: owner.id }))).toBe("not_found");
    await server.logIn(owner);
    expect(await outcome(other.api.getProfile({ id: owner.id }))).toBe("ok");
  });
});

describe("blocking", () => {
  test("stops messages and applications both ways, until the blocker lifts it", async () => {
    const [blocker, blocked] = [await server.signUp(), await server.signUp()];
    const { id } = await blocker.api.openDirect({ body: { userId: blocked.id } });
    const [own, theirs] = [await blocker.connect(), await blocked.connect()];

    await blocker.api.blockUser({ id: blocked.id });
    await blocker.api.blockUser({ id: blocked.id });
    await blocked.api.unblockUser({ id: blocker.id });

    for (const socket of [own, theirs]) {
      expect(await socket.hears("conversation:update")).toEqual({ conversationId: id });
      expect((await socket.send(id, "Hello?")).error.code).toBe("blocked");
    }
    expect(await outcome(blocked.applyTo(await blocker.post()))).toBe("blocked");
    expect(await outcome(blocker.applyTo(await blocked.post()))).toBe("blocked");
    expect((await blocker.api.getProfile({ id: blocked.id })).blockedByMe).toBe(true);
    expect((await blocked.api.getProfile({ id: blocker.id })).blockedByMe).toBe(false);

    await blocker.api.unblockUser({ id: blocked.id });
    expect((await theirs.send(id, "Hello!")).ok).toBe(true);
  });

  test("neither the bot nor oneself can be blocked", async () => {
    const { api, id } = await server.signUp();
    await expect(api.blockUser({ id: botId })).rejects.toThrow("helper bot");
    await expect(api.blockUser({ id })).rejects.toThrow("other than yourself");
  });
});

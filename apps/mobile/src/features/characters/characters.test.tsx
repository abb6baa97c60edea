import { sampleUser } from "@tabletop/api-client/fakes";
import { toIso } from "@tabletop/domain";
import { act, screen } from "@testing-library/react-native";

import { setOnline } from "@/lib/connectivity";
import { sampleCharacter, sampleProfile } from "@/testing/people";
import { fill, pass, press, renderApp } from "@/testing/render-app";

const me = sampleUser();
const link = "https://www.dndbeyond.com/characters/4242";
const linked = (changes) => sampleCharacter(me, { source: "linked", sourceUrl: link, ...changes });
const syncButton = () => screen.getByRole("button", { name: "Sync" });

/** The editor of `held`, or of a new character; `synced` gives what a sync brings. */
function renderEditor({ held, synced } = {}) {
  let characters = held ? [held] : [];
  function store(character) {
    characters = [character];
    return character;
  }
  return renderApp(`/characters/${held?.id ?? "new"}`, {
    me,
    prepare: ({ routes }) =>
      Object.assign(routes.handlers, {
        getProfile: () => sampleProfile(me, { characters }),
        createCharacter: ({ body }) => store(sampleCharacter(me, body)),
        updateCharacter: ({ body }) => store({ ...held, ...body }),
        deleteCharacter: () => void (characters = []),
        syncCharacter: () => store(synced()),
      }),
  });
}

test("a link that another character holds leaves this one and its edits alone", async () => {
  await renderEditor({ held: sampleCharacter(me), synced: () => linked({ name: "Other One" }) });
  await fill("Name", "Still Editing");
  await fill("Sheet link", link);
  await press("Sync");
  expect(screen.getByText(/belongs to your character Other One/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Still Editing")).toBeOnTheScreen();
});

test("saving by hand after a link failed leaves no empty character behind", async () => {
  const placeholder = linked({ syncStatus: "private", lastSyncedAt: null });
  const app = await renderEditor({ synced: () => placeholder });
  await fill("Name", "Harvey");
  await fill("Sheet link", link);
  await press("Sync");
  await press("Save");
  expect(app.callsTo("deleteCharacter").map(({ id }) => id)).toEqual([placeholder.id]);
});

describe("by hand", () => {
  test("a name is enough", async () => {
    const app = await renderEditor();
    await fill("Name", " Harvey Walters ");
    await press("Save");
    expect(app.callsTo("createCharacter").map(({ body }) => body)).toEqual([
      { name: "Harvey Walters", classes: [], stats: {} },
    ]);
    expect(app.pathname()).toBe("/profile");
    expect(screen.getByText("Harvey Walters")).toBeOnTheScreen();
  });

  test("each bad field is named and nothing is sent", async () => {
    const app = await renderEditor();
    await press("Add a class");
    await fill("Class 2", "Bard");
    await fill("Level of class 2", "");
    await fill("Wisdom", "high");
    await press("Save");
    for (const problem of ["Name is required.", "Class is required.", /^Level must/, /^Stat must/])
      expect(screen.getByText(problem)).toBeOnTheScreen();
    expect(app.callsTo("createCharacter")).toEqual([]);
  });

  test("an edit keeps a zero and drops a cleared stat", async () => {
    const app = await renderEditor({ held: sampleCharacter(me) });
    await fill("Strength", "");
    await fill("Charisma", "0");
    await press("Save");
    expect(app.callsTo("updateCharacter")[0].body.stats).toEqual({ dex: 17, cha: 0 });
  });

  test("leaving with typed text asks first", async () => {
    await renderEditor();
    await fill("Name", "Harvey");
    await press("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("deleting asks first, then takes the card off the profile", async () => {
    const app = await renderEditor({ held: sampleCharacter(me) });
    await press("Delete character");
    expect(app.callsTo("deleteCharacter")).toEqual([]);
    await press("Delete");
    expect(app.pathname()).toBe("/profile");
    expect(screen.queryByText("Odalys Fenwick")).toBeNull();
  });
});

describe("from a sheet", () => {
  test("a foreign link is refused beside its field", async () => {
    const app = await renderEditor();
    await fill("Sheet link", "https://notdndbeyond.com/characters/4242");
    await press("Sync");
    expect(screen.getByText(/isn't a D&D Beyond character link/)).toBeOnTheScreen();
    expect(app.callsTo("syncCharacter")).toEqual([]);
  });

  test("a sync shows the character and counts down the wait", async () => {
    await renderEditor({
      synced: () =>
        linked({ lastSyncedAt: toIso(Date.now()), nextSyncAt: toIso(Date.now() + 600_000) }),
    });
    await fill("Sheet link", link);
    await press("Sync");
    expect(screen.getByText("Ranger 4")).toBeOnTheScreen();
    expect(screen.getByText("You can sync again in 10 minutes.")).toBeOnTheScreen();
    expect(syncButton()).toBeDisabled();

    jest.setSystemTime(Date.now() + 600_000);
    await pass(1000);
    expect(syncButton()).toBeEnabled();
  });

  test("a private sheet says what to do, and the next try is for the same character", async () => {
    const character = linked({ syncStatus: "private" });
    const app = await renderEditor({ synced: () => character });
    await fill("Sheet link", link);
    await press("Sync");
    expect(
      screen.getByText("Make the character public on the sheet site, then sync again"),
    ).toBeOnTheScreen();
    await press("Sync");
    expect(app.callsTo("syncCharacter")[1].body.characterId).toBe(character.id);
  });

  test("a first sync that fails keeps what was typed by hand", async () => {
    const app = await renderEditor({ synced: () => linked({ syncStatus: "failed" }) });
    await fill("Name", "Harvey");
    await fill("Sheet link", link);
    await press("Sync");
    expect(screen.getByText(/Check that the sheet still exists/)).toBeOnTheScreen();
    await press("Save");
    expect(app.callsTo("createCharacter")).toMatchObject([{ body: { name: "Harvey" } }]);
  });

  test("a private sheet leaves a character entered by hand as it is", async () => {
    const held = sampleCharacter(me);
    await renderEditor({ held, synced: () => ({ ...held, syncStatus: "private" }) });
    await fill("Sheet link", link);
    await press("Sync");
    expect(screen.getByText("Your profile still shows what you entered.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue(held.name);
  });

  test("a failure keeps the earlier details", async () => {
    const held = linked({ lastSyncedAt: "2027-01-02T10:00:00.000Z" });
    await renderEditor({ held, synced: () => ({ ...held, syncStatus: "failed" }) });
    await press("Sync");
    expect(screen.getByText(/earlier details are kept/)).toBeOnTheScreen();
    expect(screen.getByText("Last synced Sat 2 Jan, 11:00.")).toBeOnTheScreen();
    expect(screen.getByText("Ranger 4")).toBeOnTheScreen();
  });

  test("offline, Sync is disabled with the reason", async () => {
    const app = await renderEditor();
    app.routes.reachable = false;
    await act(async () => setOnline(false));
    expect(syncButton()).toBeDisabled();
    expect(screen.getByText(/Syncing needs a connection/)).toBeOnTheScreen();
  });
});

import { comparisonKey } from "./text";

export type CatalogueEntry = { name: string; aliases: string[] };
export type CatalogueKind = "system" | "platform" | "tone";

function entries(aliasesByName: Record<string, string>): CatalogueEntry[] {
  return Object.entries(aliasesByName).map(([name, aliases]) => ({
    name,
    aliases: aliases ? aliases.split(", ") : [],
  }));
}

/** The one list behind the pickers, the filters and the bot. Anything else is kept as typed. */
export const catalogue: Record<CatalogueKind, CatalogueEntry[]> = {
  system: entries({
    "D&D 5e":
      "5e, dnd, d&d, d and d, dnd 5e, dnd 5, d&d 5, 5e dnd, 5th edition, fifth edition, dnd 5th edition, d&d 5th edition, 5.5e, dnd 5.5e, dnd 2014, dnd 2024, d&d 2024, dungeons and dragons, dungeons & dragons, dungeons and dragons 5e, dungeons & dragons 5e",
    "D&D 3.5e": "3.5e, dnd 3.5, dnd 3.5e, d&d 3.5",
    "Pathfinder 2e": "pf2e, pf 2e, pf2, pf, pathfinder, pathfinder 2, pathfinder second edition",
    "Pathfinder 1e": "pf1e, pf 1e, pf1, pathfinder 1, pathfinder first edition",
    "Call of Cthulhu": "coc, coc 7e, cthulhu, call of cthulhu 7e",
    "Vampire: The Masquerade": "vtm, v5, vtm 5e, vampire, vampire masquerade",
    "Alien RPG": "alien",
    "Blades in the Dark": "bitd, blades",
    "Cyberpunk RED": "cyberpunk, cpr, cp red",
    Daggerheart: "dagger heart",
    "Delta Green": "",
    Dragonbane: "",
    "Dungeon Crawl Classics": "dcc",
    "Dungeon World": "",
    "Fate Core": "fate",
    GURPS: "",
    Lancer: "",
    Masks: "masks a new generation",
    "Monster of the Week": "motw",
    "Mörk Borg": "",
    Mothership: "",
    "Old-School Essentials": "ose",
    "Savage Worlds": "swade",
    Shadowdark: "",
    Shadowrun: "",
    "Star Wars RPG": "star wars, swrpg, edge of the empire",
    Starfinder: "sf2e",
    "The One Ring": "one ring",
    Traveller: "traveler",
    "Warhammer Fantasy Roleplay": "wfrp, warhammer, warhammer fantasy",
  }),
  platform: entries({
    "Foundry VTT": "foundry, fvtt",
    Roll20: "r20, roll 20",
    "Owlbear Rodeo": "owlbear, obr",
    "Fantasy Grounds": "fg, fgu, fantasy grounds unity",
    Discord: "",
    "Theatre of the Mind": "totm, theater of the mind",
    "Alchemy RPG": "alchemy",
    TaleSpire: "",
    "Tabletop Simulator": "tts",
    "In person": "irl, face to face",
  }),
  tone: entries({
    serious: "dramatic",
    comedic: "comedy, funny, silly, humorous",
    horror: "scary, spooky, creepy",
    "roleplay-heavy": "rp heavy, heavy rp, heavy roleplay, roleplay focused, rp focused",
    "combat-heavy": "combat, heavy combat, combat focused, tactical, hack and slash",
    exploration: "hexcrawl",
    mystery: "investigation, detective",
    intrigue: "political, politics",
    heroic: "epic",
    gritty: "grimdark",
    cozy: "cosy, wholesome",
    "beginner-friendly": "beginner, beginners, newbie friendly, new player friendly",
  }),
};

const ordinals = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh"];
const ordinalWord = new RegExp(`\\b(?:${ordinals.join("|")})\\b`, "g");

/** Reads "&" as "and", and "Second Edition", "2nd ed." and "2e" after a name as plain "2". */
function catalogueKey(text: string): string {
  const folded = text
    .toLowerCase()
    .replaceAll("&", " and ")
    .replace(ordinalWord, (word) => `${ordinals.indexOf(word) + 1}th`)
    .replace(/(\d)(?:st|nd|rd|th|e)?[\s-]*(?:edition|ed)\b|(\d)(?:st|nd|rd|th)\b/g, "$1$2e");
  return comparisonKey(folded).replace(/(\D\d+)e$/, "$1");
}

function namesByKey(kind: CatalogueKind): Map<string, string> {
  return new Map(
    catalogue[kind].flatMap(({ name, aliases }) =>
      [name, ...aliases].map((spelling): [string, string] => [catalogueKey(spelling), name]),
    ),
  );
}

const knownNames = {
  system: namesByKey("system"),
  platform: namesByKey("platform"),
  tone: namesByKey("tone"),
};

/** An edition that is listed after one of a game's names is understood after any of them. */
function editionName(names: Map<string, string>, key: string): string | undefined {
  const [, game = "", edition = ""] = /^(.*\D)(\d+)$/.exec(key) ?? [];
  const gameName = names.get(catalogueKey(game));
  return [...names]
    .filter(([, name]) => name === gameName)
    .map(([spelling]) => names.get(spelling + edition))
    .find(Boolean);
}

/** The catalogue's name for what was typed, or the text itself when the catalogue lacks it. */
export function catalogueName(kind: CatalogueKind, typed: string): string {
  const key = catalogueKey(typed);
  return knownNames[kind].get(key) ?? editionName(knownNames[kind], key) ?? typed;
}

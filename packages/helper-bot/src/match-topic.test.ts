import { helpTopicLabel, helpTopics } from "@tabletop/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { matchTopic } from "./index";

const topicOf = (text: string) => matchTopic(text).topic;
const seeded = { seed: 20, numRuns: 150 };

const examples = {
  apply: ["How do I ask for the last seat at that table?", "tryna slide into this campaign"],
  "application-status": ["asked to join on Monday and it's been crickets", "has the GM decided?"],
  withdraw: ["I have to back out of our campaign", "applied to the wrong game, oops"],
  "find-game": ["anything spooky going on Thursday?", "wanna play pathfinder"],
  "post-listing": ["need four players for my homebrew", "where do I put my game up"],
  "manage-listing": ["bump my table from 3 to 5", "we're done recruiting"],
  "review-applications": ["who wants to join my one-shot?", "turn down a player politely"],
  "party-chat": ["where does the whole crew talk?", "our chat says read-only"],
  "direct-message": ["a quiet word with one player", "how to get hold of the GM"],
  offline: ["nothing sends", "will it go out when my signal is back?"],
  timezone: ["is that 8pm mine or the GM's time?", "what does (+1 day) mean"],
  "next-session": ["when do we play", "am I booked on Saturday?"],
  character: ["put my barbarian on my profile", "fix my strength score"],
  "sheet-sync": ["ddb.ac/characters/4711", "my linked stats are stale"],
  frame: ["what's the wreath around her portrait?", "take off my border"],
  verify: ["signed up but no mail", "it keeps asking me to confirm my address"],
  password: ["it won't let me into my account", "forgot my pw"],
  profile: ["I'd like a different nickname", "my pic is sideways"],
  notifications: ["make my phone stop buzzing", "mute the party chat"],
  report: ["this guy won't leave me alone", "I need a mod"],
  hidden: ["only I can see my listing", "mods yanked my post"],
  delete: ["erase everything you have on me", "undo the account deletion"],
  ads: ["what's this sponsored thing?", "the feed keeps shilling stuff"],
  thanks: ["tysm, you're a star", "thanks for the help with my password"],
} satisfies Record<(typeof helpTopics)[number], string[]>;

const labelled = Object.entries(examples).flatMap(([topic, texts]) =>
  texts.map((text) => [text, topic] as const),
);

describe("topics", () => {
  test.each(helpTopics)("%s answers to its id and to its button", (topic) => {
    expect(topicOf(topic)).toBe(topic);
    expect(topicOf(helpTopicLabel(topic))).toBe(topic);
  });

  test.each(labelled)("%s: %s", (text, topic) => {
    expect(topicOf(text)).toBe(topic);
  });

  test.each([
    ["delete my listing", "manage-listing"],
    ["delete my character", "character"],
    ["delete my account", "delete"],
    ["delete my application", "withdraw"],
    ["delete my profile picture", "profile"],
    ["apply a frame", "frame"],
    ["what time frame are we talking", "frame"],
    ["how do I DM the GM", "direct-message"],
    ["how do I DM a one-shot", "post-listing"],
    ["I need a DM", "find-game"],
    ["I was accepted last week. How do I leave?", "withdraw"],
    ["I don't want to leave the group, I just want it quiet", "notifications"],
    ["thanks! and how do I change my bio?", "profile"],
    ["thanks for nothing, I still can't log in", "password"],
    ["I need a new group, thanks", "find-game"],
    ["the border shows up now, thanks", "thanks"],
    ["is there a way to join a game?", "apply"],
    ["nothing from the GM since I applied", "application-status"],
  ])("context decides %s: %s", (text, topic) => {
    expect(topicOf(text)).toBe(topic);
  });

  test("a close second topic is offered, a distant one is not", () => {
    const { topic, alternatives } = matchTopic("change my bio and delete my character");
    expect([topic, ...alternatives].toSorted()).toEqual(["character", "profile"]);
    expect(matchTopic("delete my character").alternatives).toEqual([]);
  });

  test("the evidence names the words, the pattern and the corrections", () => {
    const { candidates, corrections } = matchTopic("mute the notifcations").evidence;
    expect(candidates[0]?.cues[0]).toMatchObject({
      words: "mute notifications",
      pattern: expect.stringContaining("notification"),
    });
    expect(corrections).toEqual([{ typed: "notifcations", readAs: "notifications" }]);
  });
});

describe("the menu", () => {
  test.each([
    "",
    "hello there",
    "help",
    "what's the timeframe",
    "I ate an apple",
    "a reporter with a personality",
    "how do I join two tables in SQL",
    "how do I sync my fitbit",
    "cancel my gym membership",
    "can a wizard wear armor?",
    "can I hide as a bonus action?",
    "constructor",
    "hasOwnProperty valueOf",
    "こんにちは",
  ])("answers %j", (text) => {
    expect(matchTopic(text)).toMatchObject({ topic: "menu", alternatives: [] });
  });
});

describe("spelling", () => {
  test.each([
    ["verfy", "verify"],
    ["VÉRIFY!!!", "verify"],
    ["ｆｒａｍｅ", "frame"],
    ["notifacatons off", "notifications"],
    ["deleat account", "delete"],
    ["deleteaccount", "delete"],
    ["edit my campaing", "manage-listing"],
    ["thankssss", "thanks"],
    ["can’t log-in", "password"],
  ])("%s: %s", (text, topic) => {
    expect(topicOf(text)).toBe(topic);
  });

  test.each(["apple", "flame", "fame", "deplete", "verity", "resort", "sheep", "massage"])(
    "the real word %s is never corrected",
    (word) => {
      expect(matchTopic(word)).toMatchObject({ topic: "menu", evidence: { corrections: [] } });
    },
  );

  test("a swapped, doubled or dropped letter inside a long keyword changes nothing", () => {
    const keyword = fc.constantFrom("verification", "notifications", "password", "timezone");
    fc.assert(
      fc.property(keyword, fc.nat(), (word, seed) => {
        const at = 1 + (seed % (word.length - 2));
        const [start, letter, next, end] = [
          word.slice(0, at),
          word[at],
          word[at + 1],
          word.slice(at + 2),
        ];
        for (const middle of [`${next}${letter}`, `${letter}${letter}${next}`, next]) {
          expect(topicOf(`${start}${middle}${end}`)).toBe(topicOf(word));
        }
      }),
      seeded,
    );
  });
});

describe("any input", () => {
  const everydayText = fc
    .array(fc.constantFrom(...labelled.flatMap(([text]) => text.split(" ")), "bank", "fireball"), {
      maxLength: 140,
      size: "max",
    })
    .map((words) => words.join(" "));
  const anyText = fc.oneof(
    fc.string({ unit: "binary", maxLength: 900, size: "max" }),
    everydayText,
  );

  test("with apply, frame, verify or delete as a whole word gets a topic", () => {
    const word = fc.constantFrom("apply", "frame", "verify", "delete", "APPLY", "Frame", "DELETE");
    const separator = fc.constantFrom(" ", "-", "'", ", ", "\n", " time ", "🎲");
    fc.assert(
      fc.property(fc.tuple(anyText, separator, word, separator, anyText), (parts) => {
        expect(topicOf(parts.join(""))).not.toBe("menu");
      }),
      seeded,
    );
  });

  test("gets a known topic, and alternatives that differ from it", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { topic, alternatives } = matchTopic(text);
        expect([...helpTopics, "menu"]).toContain(topic);
        expect(alternatives).not.toContain(topic);
      }),
      seeded,
    );
  });

  test("keeps its topic whatever its case, spacing and trailing emoji", () => {
    const padding = fc.constantFrom(" ", "   ", "\t", "\u00a0");
    fc.assert(
      fc.property(fc.constantFrom(...labelled), padding, ([text, topic], space) => {
        expect(topicOf(`${space}${text.toUpperCase().replaceAll(" ", space)} 🎲`)).toBe(topic);
      }),
      seeded,
    );
  });

  test("keeps its topic inside a greeting and a sign-off", () => {
    const opener = fc.constantFrom("", "hey bot, ", "Good evening. ", "ok so ", "quick question: ");
    const closer = fc.constantFrom("", ". Thanks in advance!", " pls help", " lol", " 🙏");
    fc.assert(
      fc.property(opener, fc.constantFrom(...labelled), closer, (before, [text, topic], after) => {
        expect(topicOf(`${before}${text}${after}`)).toBe(topic);
      }),
      seeded,
    );
  });

  test("is understood when the question ends a very long message", () => {
    expect(topicOf(`${"so anyway ".repeat(190)}. I forgot my password`)).toBe("password");
  });
});

import type { TopicKeywords } from "./topic";

export const frame: TopicKeywords = {
  concepts: {
    BORDER: `
    border, ring, outline, halo, decoration, ornament, wreath, glow, trim, circle, flair, cosmetic,
    aura, edge, edging, rim, laurel, crown, overlay, embellishment, surround, bling, deco, sparkle`,
    AROUND: "around, round, surrounding, circling, framing, encircling",
  },
  decisive: [
    "frame & PICTURE|profile|STAFF|EARN|WEAR|APP|apply|active|exclusive",
    "BORDER & avatar|pfp|profile|avi|my-PICTURE|their-PICTURE|peoples-PICTURE",
    "AROUND ~ PICTURE|profile",
    "CHANGE|REMOVE|get|my frame",
  ],
  strong: [
    "frame",
    "BORDER & PICTURE|STAFF",
    "WEAR|EARN|CHANGE|REMOVE|get|my ~ border|flair|cosmetic|decoration",
    "gold|golden|fancy|shiny|cool|special|decorative|glowing|colored|coloured|glowy|sparkly|exclusive|silver BORDER",
    "awarded|award|reward & PICTURE|profile|STAFF",
    "decorate|decorated|decorative|fancy|glowing ~ PICTURE",
  ],
  fair: ["borders|cosmetics|flair", "equip|unequip"],
  weak: ["border|decoration", "awarded|awards"],
};

import type { TopicKeywords } from "./topic";

export const frame: TopicKeywords = {
  concepts: {
    BORDER: `
      border, boarder, outline, decoration, ornament, embellishment, cosmetic, flair, halo, wreath,
      laurel, garland, filigree, trim, edging, rim, overlay, surround, aura, bling, deco, ORNAMENT`,
    ORNAMENT: `
      ring, circle, edge, crown, glow, sparkle, swirl, flames, vines, wings, tentacles, runes,
      stars, effect, skin, thingy`,
    FANCY: `
      fancy, shiny, gold, golden, silver, glow, glowy, sparkly, ornate, ornamental, decorative,
      decorated, colored, coloured, exclusive, special, framed`,
    AROUND: "around, round, surrounding, circling, framing, encircling",
    AVATAR: "avatar, pfp, avi, profile, my|their|peoples|his|her PICTURE",
  },
  decisive: [
    "frame & AVATAR|STAFF|WEAR|APP|earn|unlock|award|apply|active|exclusive",
    "CHANGE|REMOVE|get|my frame",
    "BORDER & AVATAR",
    "AROUND ~ PICTURE|profile",
    "PICTURE ~ FANCY & !initial|letter",
    "award|reward|gifted & avatar|pfp|my-PICTURE",
    "STAFF & gave|given|awarded & PICTURE",
  ],
  strong: [
    "=frame|frames",
    "BORDER & PICTURE|STAFF",
    "BORDER & AROUND & theirs|mine|people|users",
    "FANCY|cool ~ BORDER|PICTURE",
    "WEAR|EARN|CHANGE|REMOVE|get|my ~ BORDER & !ORNAMENT",
    "border & PAY|free|exclusive",
    "my BORDER & MISSING",
    "award|reward & PICTURE|profile|STAFF",
    "decorate ~ PICTURE",
    "thing|stuff AROUND their|peoples|his|her",
  ],
  fair: ["borders|cosmetics|flair|equip|unequip", "what ~ rings|circles|outlines"],
  weak: ["border|decoration|awarded|awards"],
  hints: `
    BORDER, PICTURE, AROUND, EARN,
    fancy|shiny|gold|golden|ornate|decorative|sparkly|glowing|exclusive|special|plain,
    some|other|certain people|users|players|members, STAFF, WEAR & BORDER`,
};

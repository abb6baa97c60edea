import type { TopicKeywords } from "./topic";

export const frame: TopicKeywords = {
  concepts: {
    BORDER: `
      border, ring, outline, halo, decoration, ornament, wreath, glow, trim, circle, flair,
      cosmetic, aura, edge, edging, rim, laurel, crown, overlay, embellishment, surround, bling,
      deco, sparkle, boarder, flames, vines, wings, swirl, swirls, sparkles, effect, thingy,
      filigree, garland, tentacles, runes, stars, skin`,
    AROUND: "around, round, surrounding, circling, framing, encircling",
  },
  decisive: [
    "frame & avatar|pfp|my-PICTURE|profile|STAFF|earn|unlock|award|WEAR|APP|apply|active|exclusive",
    "BORDER & avatar|pfp|profile|avi|my-PICTURE|their-PICTURE|peoples-PICTURE",
    "AROUND ~ PICTURE|profile",
    "CHANGE|REMOVE|get|my frame",
    "awarded|award|reward|gifted & avatar|pfp|my-PICTURE",
    "avatar|pfp|PICTURE ~ fancy|glow|glowing|shiny|decorated|sparkly|golden|framed|ornate",
    "STAFF & gave|given|awarded & avatar|pfp|PICTURE",
  ],
  strong: [
    "=frame|frames",
    "BORDER & PICTURE|STAFF",
    "WEAR|EARN|CHANGE|REMOVE|get|my ~ border|flair|cosmetic|decoration",
    "gold|golden|fancy|shiny|cool|special|decorative|glowing|colored|coloured|glowy|sparkly|exclusive|silver BORDER",
    "awarded|award|reward & PICTURE|profile|STAFF",
    "decorate|decorated|decorative|fancy|glowing ~ PICTURE",
    "BORDER & AROUND & theirs|mine|people|users",
    "WEAR|EARN ~ BORDER & !ring|crown|circle|skin|effect|stars|wings",
    "border & PAY|free|exclusive|STAFF",
    "my ring|halo|laurel|wreath & MISSING",
    "ornamental|ornate|decorative ~ BORDER",
    "things|thing|stuff AROUND their|peoples|his|her",
  ],
  fair: [
    "borders|cosmetics|flair",
    "equip|unequip",
    "laurel|wreath|halo & get|EARN|WEAR",
    "what ~ rings|circles|outlines",
  ],
  weak: ["border|decoration", "awarded|awards"],
  hints: `
    BORDER, PICTURE, AROUND, EARN,
    fancy|shiny|gold|golden|ornate|decorative|sparkly|glowing|exclusive|special|plain,
    some|other|certain people|users|players|members, STAFF, WEAR & BORDER`,
};

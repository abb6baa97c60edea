import { i18n } from "@/lib/i18n";

import type { AdCard, AdSource } from "./ad-source";

const HOUSE_CARDS = [
  { name: "runAGame", icon: "diceFive", href: "/listings/new" },
  { name: "character", icon: "sword", href: "/characters/new" },
  { name: "helper", icon: "robot", href: "/messages" },
  { name: "profile", icon: "userCircle", href: "/profile/edit" },
] as const;

/** The bundled cards, in turn. Nothing is fetched and nobody is tracked. */
export function createHouseAds(): AdSource {
  let shown = 0;
  return {
    next(): AdCard {
      const { name, ...card } = HOUSE_CARDS[shown++ % HOUSE_CARDS.length] ?? HOUSE_CARDS[0];
      return { ...card, ...i18n.t(`ads:house.${name}`, { returnObjects: true }) };
    },
  };
}

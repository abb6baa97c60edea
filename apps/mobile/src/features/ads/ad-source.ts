import type { Href } from "expo-router";

import type { IconName } from "@/components/icon";

export type AdCard = { icon: IconName; title: string; body: string; action: string; href: Href };

/** Where the Feed gets its ads. A vendor's SDK would go behind this. */
export type AdSource = { next(): AdCard };

import { catalogue, type CatalogueEntry } from "@tabletop/domain";

import { anyName } from "../patterns/grammar";

export function namesOf(entries: CatalogueEntry[]): string {
  return anyName(entries.flatMap(({ name, aliases }) => [name, ...aliases]));
}

export const catalogueConcepts = {
  SYSTEM: namesOf(catalogue.system),
  PLATFORM: namesOf(catalogue.platform),
  TONE: namesOf(catalogue.tone),
};

import type { Character } from "@tabletop/domain";

import { changeProfile, refreshProfiles } from "@/features/users/use-profile";

/** Puts a saved character on its owner's cached profile. */
export function keepCharacter(saved: Character): void {
  changeProfile(saved.ownerId, ({ characters }) => ({
    characters: characters.some(({ id }) => id === saved.id)
      ? characters.map((held) => (held.id === saved.id ? saved : held))
      : [...characters, saved],
  }));
  refreshProfiles();
}

export function dropCharacter(deleted: Character): void {
  changeProfile(deleted.ownerId, ({ characters }) => ({
    characters: characters.filter(({ id }) => id !== deleted.id),
  }));
  refreshProfiles();
}

import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryState } from "@/components/list-states";
import { Screen } from "@/components/screen";
import { useProfile } from "@/features/users/use-profile";
import { useCurrentUser } from "@/lib/current-user";
import { goBack } from "@/lib/navigation";

import { CharacterEditor } from "./character-editor";

export function NewCharacterScreen(): ReactNode {
  return <CharacterEditor />;
}

export function CharacterScreen(): ReactNode {
  const { t } = useTranslation("characters");
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile(useCurrentUser().id);
  const found = profile.data?.characters.find((character) => character.id === id);
  // Outlives its deletion, so that the editor stays drawn while it slides away.
  const [character, setCharacter] = useState(found);
  if (found && found !== character) setCharacter(found);

  if (character) return <CharacterEditor key={character.id} stored={character} />;
  return (
    <Screen title={t("editor.title")} backTo="/profile">
      {profile.data && !profile.isFetching ? (
        <EmptyState
          icon="sword"
          title={t("editor.goneTitle")}
          hint={t("editor.goneHint")}
          action={{ label: t("editor.back"), onPress: () => goBack("/profile") }}
        />
      ) : (
        <QueryState query={profile} />
      )}
    </Screen>
  );
}

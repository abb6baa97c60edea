import type { Profile } from "@tabletop/domain";
import { router } from "expo-router";
import { Children, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { SectionHeading } from "@/components/section-heading";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { spacing } from "@/constants/theme";
import { CharacterCard } from "@/features/characters/character-card";
import { ListingCard } from "@/features/listings/listing-card";

type SectionProps = { title: string; empty: string; action?: ReactNode; children: ReactNode };

export function Section({ title, empty, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeading title={title} action={action} />
      {Children.toArray(children).length > 0 ? children : <Text color="secondary">{empty}</Text>}
    </Column>
  );
}

/** Characters and campaigns. Their owner can add and open characters. */
export function ProfileSections({ profile, own }: { profile: Profile; own: boolean }): ReactNode {
  const { t } = useTranslation("profile");
  const viewer = own ? "own" : "other";
  return (
    <>
      <Section
        title={t("characters.title")}
        empty={t(`characters.empty.${viewer}`)}
        action={
          own && (
            <Button
              variant="ghost"
              icon="plus"
              label={t("characters.add")}
              onPress={() => router.push("/characters/new")}
              style={styles.add}
            />
          )
        }
      >
        {profile.characters.map((character) => (
          <CharacterCard
            key={character.id}
            character={character}
            onPress={own ? () => router.push(`/characters/${character.id}`) : undefined}
          />
        ))}
      </Section>
      <Section title={t("campaigns.title")} empty={t(`campaigns.empty.${viewer}`)}>
        {profile.campaigns.map((listing) => (
          <ListingCard key={listing.id} listing={listing} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  add: { paddingHorizontal: 0 },
});

import { isBlank } from "@tabletop/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { Avatar } from "@/components/avatar";
import { ListRow } from "@/components/list-row";
import { EmptyState, QueryState } from "@/components/list-states";
import { Column } from "@/components/stack";
import { TextField } from "@/components/text-field";
import { spacing } from "@/constants/theme";

import { AwardSheet, heldAwards } from "./award-sheet";
import { useMemberSearch } from "./moderation-queries";

export function MemberSearch(): ReactNode {
  const { t } = useTranslation("moderation");
  const [text, setText] = useState("");
  return (
    <>
      <Column style={styles.search}>
        <TextField
          label={t("frames.search")}
          placeholder={t("frames.searchPlaceholder")}
          value={text}
          onChangeText={setText}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {isBlank(text) ? (
          <EmptyState
            icon="magnifyingGlass"
            title={t("frames.startTitle")}
            hint={t("frames.startHint")}
          />
        ) : (
          <Matches text={text.trim()} />
        )}
      </ScrollView>
    </>
  );
}

function Matches({ text }: { text: string }): ReactNode {
  const { t } = useTranslation("moderation");
  const search = useMemberSearch(text);
  const [openId, setOpenId] = useState<string>();

  if (!search.data) return <QueryState query={search} />;
  if (search.data.length === 0) {
    return (
      <EmptyState icon="users" title={t("frames.nobodyTitle")} hint={t("frames.nobodyHint")} />
    );
  }
  const open = search.data.find(({ id }) => id === openId);
  return (
    <>
      {search.data.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar user={member} />}
          title={member.displayName}
          subtitle={
            heldAwards(member)
              .map(({ frame }) => frame.name)
              .join(", ") || t("frames.none")
          }
          onPress={() => {
            Keyboard.dismiss();
            setOpenId(member.id);
          }}
        />
      ))}
      {open && <AwardSheet member={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  results: { flexGrow: 1 },
});

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { LanguageSheet } from "@/auth";
import { ActionSheet, ListCard, ListRow, Section, useSheet } from "@/components/ui";
import { LANGUAGE_NAMES, type Language } from "@/i18n/language";
import { updatePreferences, usePreferences, type Appearance } from "@/lib/preferences";
import { useAccount, useClub } from "@/session";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function SettingsSection(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { user } = useAccount();
  const { appearance } = usePreferences();
  const languageSheet = useSheet();
  const appearanceSheet = useSheet();
  const changeLanguage = useApiMutation({
    mutationFn: (language: Language) =>
      requestApi("put", "/me/profile", {
        body: { name: user.name, birthDate: user.birthDate ?? "", level: user.level, language },
      }),
    invalidates: ["account"],
  });
  return (
    <Section label={t("account.settings")}>
      <ListCard>
        <ListRow
          icon="globe-outline"
          title={t("profile.language")}
          subtitle={LANGUAGE_NAMES[user.language]}
          onPress={languageSheet.open}
        />
        <ListRow
          icon="contrast-outline"
          title={t("account.appearance")}
          subtitle={t(`account.appearances.${appearance}`)}
          onPress={appearanceSheet.open}
        />
        <ListRow
          icon="notifications-outline"
          title={t("account.notifications")}
          onPress={() => router.push(`/${club.id}/notification-settings`)}
        />
        <ListRow
          icon="hand-left-outline"
          title={t("account.blockedMembers")}
          onPress={() => router.push(`/${club.id}/blocked`)}
        />
      </ListCard>
      <LanguageSheet
        {...languageSheet.props}
        value={user.language}
        onChange={changeLanguage.mutate}
      />
      <ActionSheet
        {...appearanceSheet.props}
        title={t("account.appearance")}
        actions={APPEARANCES.map((option) => ({
          label: t(`account.appearances.${option}`),
          isSelected: option === appearance,
          onPress: () => updatePreferences({ appearance: option }),
        }))}
      />
    </Section>
  );
}

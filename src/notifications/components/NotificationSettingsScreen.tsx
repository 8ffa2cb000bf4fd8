import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiQuery, useIsOnline } from "@/api/hooks";
import {
  Header,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollBody,
  Section,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useStore } from "@/lib/store";
import { useAccount } from "@/session";
import { isPushDeniedStore } from "../hooks";
import { KIND_ICONS, KINDS_BY_SECTION, setKindsEnabled, type NotificationKind } from "../kinds";
import { PushPermissionCard } from "./PushPermissionCard";

/** Each switch saves at once. It shows its new position while saving, and returns after a failure. */
function KindSwitches({ storedKinds }: { storedKinds: NotificationKind[] }): ReactNode {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const isManager = useAccount().clubs.some(({ role }) => role === "manager");
  const mutation = useApiMutation({
    mutationFn: (disabledKinds: NotificationKind[]) =>
      requestApi("put", "/me/notification-settings", { body: { disabledKinds } }),
    invalidates: ["notifications"],
  });
  const disabledKinds = mutation.isPending ? mutation.variables : storedKinds;
  const areNewGamesOn = !disabledKinds.includes("game_fits");

  function saveKinds(kinds: NotificationKind[], isEnabled: boolean): void {
    mutation.mutate(setKindsEnabled(disabledKinds, kinds, isEnabled));
  }

  function renderSwitches(section: keyof typeof KINDS_BY_SECTION): ReactNode[] {
    return KINDS_BY_SECTION[section].map((kind) => (
      <SwitchRow
        key={kind}
        icon={KIND_ICONS[kind]}
        title={t(`notifications.kinds.${kind}`)}
        value={!disabledKinds.includes(kind)}
        isDisabled={isOffline}
        onChange={(isOn) => saveKinds([kind], isOn)}
      />
    ));
  }

  return (
    <>
      <Section label={t("notifications.settings.games")}>
        <ListCard>
          <SwitchRow
            icon={KIND_ICONS.game_opened}
            title={t("notifications.settings.newGames")}
            value={areNewGamesOn}
            isDisabled={isOffline}
            onChange={(isOn) => saveKinds(["game_opened", "game_fits"], isOn)}
          />
          {areNewGamesOn && (
            <SwitchRow
              icon={KIND_ICONS.game_fits}
              title={t("notifications.settings.onlyFitting")}
              subtitle={t("notifications.settings.onlyFittingHint")}
              value={disabledKinds.includes("game_opened")}
              isDisabled={isOffline}
              onChange={(isOn) => saveKinds(["game_opened"], !isOn)}
            />
          )}
          {renderSwitches("games")}
        </ListCard>
      </Section>
      <Section label={t("notifications.settings.club")}>
        <ListCard>
          {renderSwitches("club")}
          <ListRow
            icon={KIND_ICONS.payment_reminder}
            title={t("notifications.settings.paymentReminders")}
            value={t("notifications.settings.alwaysOn")}
          />
        </ListCard>
      </Section>
      {isManager && (
        <Section label={t("notifications.settings.manager")}>
          <ListCard>{renderSwitches("manager")}</ListCard>
        </Section>
      )}
      <Text variant="caption" color="muted" align="center">
        {t("notifications.settings.scope")}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isPushDenied = useStore(isPushDeniedStore);
  const query = useApiQuery("notifications", "/me/notification-settings", {});
  return (
    <Screen header={<Header title={t("notifications.settings.title")} />}>
      <ScrollBody>
        {isPushDenied && <PushPermissionCard />}
        <QueryContent query={query}>
          {({ disabledKinds }) => <KindSwitches storedKinds={disabledKinds} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

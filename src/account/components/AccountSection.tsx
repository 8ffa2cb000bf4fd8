import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "@/auth";
import { Badge, ListCard, ListRow, Section } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { useAccount, useDates } from "@/session";
import { useContactSupport } from "@/subscriptions";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { user, subscription, supportEmail } = useAccount();
  const { formatDate } = useDates();
  const contactSupport = useContactSupport();
  const signOut = useSignOut();
  return (
    <Section label={t("account.title")}>
      <ListCard>
        {subscription && (
          <ListRow
            icon="ribbon-outline"
            title={t(`subscriptions.${subscription.plan}.name`)}
            subtitle={t("account.activeUntil", {
              date: formatDate(subscription.expiresAt, { dateStyle: "long" }),
            })}
            end={<Badge label={t("account.active")} />}
          />
        )}
        <ListRow
          icon="help-buoy-outline"
          title={t("subscriptions.contactSupport")}
          subtitle={supportEmail}
          onPress={contactSupport}
        />
        <ListRow
          icon="log-out-outline"
          title={t("auth.signOut")}
          subtitle={isolateLeftToRight(user.identifier)}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          title={t("account.deleteAccount")}
          isDestructive
          onPress={() => router.push("/delete-account")}
        />
      </ListCard>
    </Section>
  );
}

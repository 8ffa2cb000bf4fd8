import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState, View } from "react-native";
import { useApiMutation } from "@/api/hooks";
import { Button, Card, Icon, Text } from "@/components/ui";
import { usePermissionExplanation } from "@/lib/dialogs";
import { showErrorToast } from "@/lib/toast";
import { useRegisterDevice } from "../hooks";

/** Shown while the phone denies notifications. */
export function PushPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const explainPermission = usePermissionExplanation();
  const registerDevice = useRegisterDevice();
  const registration = useApiMutation({
    mutationFn: registerDevice,
    onSuccess: (isGranted) => isGranted || explainPermission("notifications"),
  });
  const wasSentToSettings = registration.data === false;
  const retryRegistration = useEffectEvent(() => registerDevice().catch(showErrorToast));

  useEffect(() => {
    if (wasSentToSettings) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") {
          void retryRegistration();
        }
      });
      return () => subscription.remove();
    }
  }, [wasSentToSettings]);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name="notifications-off-outline" size={24} color="warning" />
        <View className="flex-1">
          <Text weight="semibold">{t("notifications.settings.pushOffTitle")}</Text>
          <Text variant="caption" color="muted">
            {t("notifications.settings.pushOffMessage")}
          </Text>
        </View>
      </View>
      <Button
        label={t("notifications.settings.turnOn")}
        size="small"
        requiresConnection
        isLoading={registration.isPending}
        onPress={registration.mutate}
      />
    </Card>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui";
import type { ColorName } from "@/theme/createTheme";
import type { SendState } from "../types";

const ICON_NAMES: Record<SendState, IconName> = {
  queued: "time-outline",
  failed: "alert-circle",
  sent: "checkmark",
  read: "checkmark-done",
};

export function SendStateIcon({ state, color }: { state: SendState; color: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.sendStates.${state}`)}>
      <Icon name={ICON_NAMES[state]} size={15} color={color} />
    </View>
  );
}

import { useTranslation } from "react-i18next";
import { useServices } from "@/services/context";
import type { Confirmation } from "@/services/types";

/** Returns a function that asks first and resolves to whether the user confirmed. */
export function useConfirm(): (
  confirmation: Omit<Confirmation, "cancelLabel">,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useServices();
  return (confirmation) =>
    requestConfirmation({ ...confirmation, cancelLabel: t("common.cancel") });
}

type Permission = "camera" | "library" | "microphone" | "notifications";

/** Returns a function that explains a denied permission and offers the system settings. */
export function usePermissionExplanation(): (permission: Permission) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { openSettings } = useServices();
  return async (permission) => {
    const isConfirmed = await confirm({
      title: t(`permissions.${permission}.title`),
      message: t(`permissions.${permission}.reason`),
      confirmLabel: t("permissions.openSettings"),
    });
    if (isConfirmed) {
      await openSettings();
    }
  };
}

import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation } from "@/api/hooks";
import { Button, useSheet } from "@/components/ui";
import { playSuccessHaptic } from "@/lib/haptics";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import { PaymentLinkSheet } from "./PaymentLinkSheet";
import { ReminderReportSheet } from "./ReminderReportSheet";

type Props = Pick<ComponentProps<typeof Button>, "label" | "variant" | "size" | "isDisabled"> & {
  /** The default is every member below zero. */
  userIds?: string[];
};

/** Asks for the payment link if the club has none, and reports who was skipped. */
export function ReminderButton({ userIds, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const linkSheet = useSheet();
  const reportSheet = useSheet();
  const mutation = useApiMutation({
    mutationFn: () =>
      requestApi("post", "/clubs/{clubId}/payment-reminders", {
        params: { clubId: club.id },
        body: { userIds },
      }),
    invalidates: ["balances"],
    onSuccess({ sentCount, skipped }) {
      if (sentCount === 0 || skipped.length > 0) {
        reportSheet.open();
      } else {
        playSuccessHaptic();
        showSuccessToast(t("ledger.reminders.sent", { count: sentCount }));
      }
    },
  });

  return (
    <>
      <Button
        {...button}
        icon="notifications-outline"
        requiresConnection
        isLoading={mutation.isPending}
        onPress={club.paymentLink ? mutation.mutate : linkSheet.open}
      />
      <PaymentLinkSheet
        {...linkSheet.props}
        submitLabel={t("ledger.paymentLink.saveAndSend")}
        onSaved={mutation.mutate}
      />
      {mutation.data && <ReminderReportSheet {...reportSheet.props} report={mutation.data} />}
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiForm } from "@/api/useApiForm";
import { Button, FormTextField, Sheet, Text, type SheetProps } from "@/components/ui";
import { useClub } from "@/session";

const EXAMPLE_LINK = "https://pay.example.com/club";

type Props = SheetProps & { submitLabel: string; onSaved(): void };

export function PaymentLinkSheet({ submitLabel, onSaved, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const { control, submitForm, isSubmitting } = useApiForm({
    defaultValues: { paymentLink: "" },
    mutationFn: (body: { paymentLink: string }) =>
      requestApi("patch", "/clubs/{clubId}", { params: { clubId: club.id }, body }),
    invalidates: ["account", "club"],
    onSuccess() {
      sheet.onClose();
      onSaved();
    },
  });
  return (
    <Sheet {...sheet} title={t("ledger.paymentLink.title")}>
      <Text variant="small" color="muted">
        {t("ledger.paymentLink.message")}
      </Text>
      <FormTextField
        control={control}
        name="paymentLink"
        label={t("ledger.paymentLink.label")}
        placeholder={EXAMPLE_LINK}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}

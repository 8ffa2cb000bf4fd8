import * as Linking from "expo-linking";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { showErrorToast } from "@/lib/toast";
import { useFormatMoney } from "../money";

type Props = Pick<ComponentProps<typeof Button>, "variant" | "size"> & {
  balance: number;
  paymentLink: string;
};

export function PayButton({ balance, paymentLink, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <Button
      {...button}
      label={t("ledger.pay", { amount: formatMoney(-balance) })}
      icon="open-outline"
      onPress={() => Linking.openURL(paymentLink).catch(showErrorToast)}
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { Card, Icon, Text } from "@/components/ui";
import { useClub } from "@/session";
import { describeBalance } from "../balanceStatus";
import { useDescribeSkipReason } from "../useDescribeSkipReason";
import { PayButton } from "./PayButton";
import { ReminderButton } from "./ReminderButton";

type Props = { member: Schemas["MemberBalance"] };

/** For the viewer's own debt. A player's Pay button is in the footer; a manager's is here. */
export function PaymentCard({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const { paymentLink, role } = useClub();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name="information-circle-outline" size={24} color="link" />
        <Text variant="small" color="muted" className="flex-1">
          {t(paymentLink ? "ledger.payHint" : "ledger.payHintNoLink")}
        </Text>
      </View>
      {paymentLink && role === "manager" && (
        <PayButton
          balance={member.balance}
          paymentLink={paymentLink}
          variant="secondary"
          size="small"
        />
      )}
    </Card>
  );
}

/** For a manager who looks at another member's debt. */
export function ReminderCard({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const describeSkipReason = useDescribeSkipReason();
  return (
    <Card className="gap-3">
      <View>
        <Text weight="medium">{describeBalance(t, member)}</Text>
        {member.skipReason === "recently_reminded" && (
          <Text variant="caption" color="muted">
            {describeSkipReason(member)}
          </Text>
        )}
      </View>
      <ReminderButton
        userIds={[member.userId]}
        label={t("ledger.reminders.send")}
        variant="secondary"
        size="small"
        isDisabled={member.skipReason !== null}
      />
    </Card>
  );
}

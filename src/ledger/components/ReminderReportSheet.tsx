import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Button, ListCard, Section, Sheet, type SheetProps } from "@/components/ui";
import { useDescribeSkipReason } from "../useDescribeSkipReason";
import { BalanceRow } from "./BalanceRow";

type Props = SheetProps & { report: Schemas["ReminderReport"] };

export function ReminderReportSheet({
  report: { sentCount, skipped },
  ...sheet
}: Props): ReactNode {
  const { t } = useTranslation();
  const describeSkipReason = useDescribeSkipReason();
  const title =
    sentCount > 0
      ? t("ledger.reminders.sent", { count: sentCount })
      : t("ledger.reminders.noneSent");
  return (
    <Sheet {...sheet} title={title}>
      {skipped.length > 0 && (
        <Section label={t("ledger.reminders.skipped", { total: skipped.length })}>
          <ListCard>
            {skipped.map((member) => (
              <BalanceRow
                key={member.userId}
                member={member}
                subtitle={describeSkipReason(member)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Button label={t("common.done")} onPress={sheet.onClose} />
    </Sheet>
  );
}

import type { ReactNode } from "react";
import type { Schemas } from "@/api/types";
import { Avatar, ListRow, Text } from "@/components/ui";
import { useIsNarrowScreen } from "@/lib/useIsNarrowScreen";
import { BALANCE_COLORS, getBalanceStatus } from "../balanceStatus";
import { useFormatMoney } from "../money";

type Props = { member: Schemas["MemberBalance"]; subtitle: string; onPress?(): void };

export function BalanceRow({ member, subtitle, onPress }: Props): ReactNode {
  const formatMoney = useFormatMoney();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ListRow
      title={member.name}
      subtitle={subtitle}
      start={!isNarrowScreen && <Avatar player={member} />}
      end={
        <Text weight="bold" color={BALANCE_COLORS[getBalanceStatus(member.balance)]} isNumeric>
          {formatMoney(member.balance)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

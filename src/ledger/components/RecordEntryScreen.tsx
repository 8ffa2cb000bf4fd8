import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Header, QueryContent, RowsSkeleton, Screen, ScrollBody } from "@/components/ui";
import { useBalanceHistory } from "../hooks";
import { EntryForm } from "./EntryForm";

type Props = { kind: Schemas["LedgerEntryKind"]; userId?: string };

function MemberEntryScreen({ kind, userId }: Required<Props>): ReactNode {
  const { t } = useTranslation();
  const query = useBalanceHistory(userId);
  const member = query.data?.pages[0]?.member;
  if (member) {
    return <EntryForm initialKind={kind} member={member} />;
  }
  return (
    <Screen header={<Header title={t("ledger.form.title")} />}>
      <ScrollBody>
        <QueryContent query={query} skeleton={<RowsSkeleton rowCount={3} />}>
          {() => null}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

export function RecordEntryScreen({ kind, userId }: Props): ReactNode {
  return userId ? (
    <MemberEntryScreen kind={kind} userId={userId} />
  ) : (
    <EntryForm initialKind={kind} />
  );
}

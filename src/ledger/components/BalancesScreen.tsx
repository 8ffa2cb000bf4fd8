import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/api/hooks";
import {
  ActionSheet,
  ChipGroup,
  Header,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SearchField,
  useSheet,
  type IconName,
  type SheetAction,
} from "@/components/ui";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import { useBalances, useCsvExport, type BalanceFilter, type ExportName } from "../hooks";
import { BalanceList } from "./BalanceList";
import { DebtorList } from "./DebtorList";
import { EntryButtons } from "./EntryButtons";
import { PaymentLinkSheet } from "./PaymentLinkSheet";
import { TotalsCard } from "./TotalsCard";

function ExportButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const { shareExport, isExporting } = useCsvExport();

  function createAction(name: ExportName, icon: IconName): SheetAction {
    return {
      icon,
      label: t(`ledger.export.${name}`),
      subtitle: isOnline ? t(`ledger.export.${name}Hint`) : t("common.needsConnection"),
      isDisabled: !isOnline,
      onPress: () => shareExport(name),
    };
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t("ledger.export.title")}
        isLoading={isExporting}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet.props}
        title={t("ledger.export.title")}
        actions={[
          createAction("balances", "people-outline"),
          createAction("ledger-entries", "receipt-outline"),
        ]}
      />
    </>
  );
}

export function BalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<BalanceFilter>("all");
  const linkSheet = useSheet();
  const query = useBalances("all", search);
  const totals = query.data?.pages[0]?.totals;
  const isSearching = search !== "";
  const belowZeroLabel = totals?.debtorCount
    ? t("ledger.belowZeroWithCount", { total: totals.debtorCount })
    : t("ledger.belowZero");

  const listHeader = (
    <>
      {totals && !isSearching && <TotalsCard totals={totals} />}
      {!club.paymentLink && !isSearching && (
        <ListCard>
          <ListRow
            icon="link-outline"
            title={t("ledger.paymentLink.title")}
            subtitle={t("ledger.paymentLink.missing")}
            onPress={linkSheet.open}
          />
        </ListCard>
      )}
      <ChipGroup<BalanceFilter>
        value={filter}
        onChange={setFilter}
        options={[
          { value: "all", label: t("common.all") },
          { value: "below_zero", label: belowZeroLabel },
        ]}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t("ledger.balances")} actions={totals && <ExportButton />}>
          <SearchField
            surface="header"
            label={t("common.searchMembers")}
            value={search}
            onChange={setSearch}
          />
        </Header>
      }
      footer={filter === "all" && totals && <EntryButtons />}
    >
      {filter === "all" ? (
        <BalanceList query={query} header={listHeader} />
      ) : (
        <DebtorList header={listHeader} search={search} />
      )}
      <PaymentLinkSheet
        {...linkSheet.props}
        submitLabel={t("common.save")}
        onSaved={() => showSuccessToast(t("ledger.paymentLink.saved"))}
      />
    </Screen>
  );
}

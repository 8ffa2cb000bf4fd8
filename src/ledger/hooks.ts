import { requestApi } from "@/api/client";
import { useApiMutation, useApiPages, type ApiPages } from "@/api/hooks";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import { useServices } from "@/services/context";
import { useClub, useDates } from "@/session";

const BYTE_ORDER_MARK = "\uFEFF";

export type BalanceFilter = "all" | "below_zero";
export type BalancesQuery = ApiPages<"/clubs/{clubId}/balances">;

export function useBalances(filter: BalanceFilter, search: string): BalancesQuery {
  const club = useClub();
  return useApiPages(
    "balances",
    "/clubs/{clubId}/balances",
    { params: { clubId: club.id }, query: { filter, search: useDebouncedValue(search) } },
    { shouldKeepPreviousData: true },
  );
}

export function useBalanceHistory(
  userId: string,
): ApiPages<"/clubs/{clubId}/members/{userId}/ledger-entries"> {
  const club = useClub();
  return useApiPages("balances", "/clubs/{clubId}/members/{userId}/ledger-entries", {
    params: { clubId: club.id, userId },
  });
}

export type ExportName = "balances" | "ledger-entries";

export function useCsvExport(): { shareExport(name: ExportName): void; isExporting: boolean } {
  const club = useClub();
  const { today } = useDates();
  const { files } = useServices();
  const mutation = useApiMutation({
    async mutationFn(name: ExportName) {
      const csv = await requestApi("get", `/clubs/{clubId}/exports/${name}`, {
        params: { clubId: club.id },
      });
      // Decoding the response can drop the byte order mark, which Excel needs to read UTF-8.
      const content = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
      await files.shareTextFile({ name: `${name}-${today}.csv`, mimeType: "text/csv", content });
    },
  });
  return { shareExport: mutation.mutate, isExporting: mutation.isPending };
}

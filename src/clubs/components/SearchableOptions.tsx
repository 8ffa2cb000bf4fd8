import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, ListCard, ListRow, SearchField } from "@/components/ui";

const PAGE_SIZE = 30;

type SearchableOption = { value: string; title: string; subtitle?: string; start?: ReactNode };

function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().trim();
}

type Props = {
  options: SearchableOption[];
  value: string | undefined;
  onChange(value: string): void;
};

/** A single choice from a long list, for a tall sheet. The selected option comes first. */
export function SearchableOptions({ options, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const searchText = normalizeSearchText(search);
  const matches = options
    .filter(({ title, subtitle = "" }) =>
      normalizeSearchText(`${title} ${subtitle}`).includes(searchText),
    )
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));
  return (
    <>
      <SearchField label={t("clubs.search.label")} value={search} onChange={setSearch} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t("clubs.search.emptyTitle")}
          message={t("clubs.search.emptyMessage")}
        />
      ) : (
        <ListCard>
          {matches.slice(0, shownCount).map(({ value: optionValue, ...row }) => (
            <ListRow
              key={optionValue}
              {...row}
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          ))}
        </ListCard>
      )}
      {matches.length > shownCount && (
        <Button
          label={t("common.showMore")}
          variant="secondary"
          size="small"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api/hooks";
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryContent,
  RowsSkeleton,
  SelectField,
  Sheet,
  TextField,
  useSheet,
} from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { useDebouncedValue } from "@/lib/useDebouncedValue";
import type { ClubValues } from "../clubValues";

type ClubLocation = NonNullable<ClubValues["location"]>;

function formatLocation({ name, latitude, longitude }: ClubLocation): string {
  return name ?? isolateLeftToRight(`${latitude.toFixed(4)}, ${longitude.toFixed(4)}`);
}

function LocationRow({
  location,
  onPress,
}: {
  location: ClubLocation;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [city, ...regions] = location.name?.split(", ") ?? [];
  return (
    <ListRow
      icon="location-outline"
      title={city ?? formatLocation(location)}
      subtitle={city ? regions.join(", ") : t("clubs.location.point")}
      onPress={onPress}
    />
  );
}

type ResultsProps = { search: string; onSelect(location: ClubLocation): void };

function LocationResults({ search, onSelect }: ResultsProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    "club",
    "/locations",
    { query: { search } },
    { shouldKeepPreviousData: true },
  );
  const isLink = search.includes("://");
  return (
    <QueryContent query={query} skeleton={<RowsSkeleton rowCount={3} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="map-outline"
            title={t("clubs.search.emptyTitle")}
            message={isLink ? t("clubs.location.linkEmpty") : t("clubs.location.cityEmpty")}
          />
        ) : (
          <ListCard>
            {items.map((location) => (
              <LocationRow
                key={`${location.latitude},${location.longitude}`}
                location={location}
                onPress={() => onSelect(location)}
              />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}

function LocationSearch({ onSelect }: Pick<ResultsProps, "onSelect">): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const search = useDebouncedValue(text.trim());
  return (
    <>
      <TextField
        label={t("clubs.location.searchLabel")}
        hint={t("clubs.location.searchHint")}
        icon="search-outline"
        value={text}
        onChangeText={setText}
        autoCorrect={false}
      />
      {search !== "" && <LocationResults search={search} onSelect={onSelect} />}
    </>
  );
}

type Props = {
  value: ClubLocation | null;
  error?: string;
  onChange(location: ClubLocation | null): void;
};

export function LocationField({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();

  function selectLocation(location: ClubLocation | null): void {
    sheet.close();
    onChange(location);
  }

  return (
    <>
      <SelectField
        label={t("clubs.location.label")}
        hint={t("clubs.location.hint")}
        error={error}
        icon="location-outline"
        text={value ? formatLocation(value) : undefined}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t("clubs.location.title")} isTall>
        <LocationSearch onSelect={selectLocation} />
        {value && (
          <Button
            label={t("clubs.location.remove")}
            variant="ghost"
            size="small"
            onPress={() => selectLocation(null)}
          />
        )}
      </Sheet>
    </>
  );
}

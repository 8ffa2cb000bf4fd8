import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { QueryContent, SelectField, Sheet, TextField, useSheet } from "@/components/ui";
import { isolateLeftToRight } from "@/lib/text";
import { SearchableOptions } from "./SearchableOptions";

type FieldProps = { value: string; error?: string; onChange(value: string): void };

type RegionFieldProps = FieldProps &
  Pick<ComponentProps<typeof SelectField>, "label" | "hint" | "icon" | "text"> & {
    listOptions(
      regionOptions: Schemas["RegionOptions"],
    ): ComponentProps<typeof SearchableOptions>["options"];
  };

function RegionField({ value, onChange, listOptions, ...field }: RegionFieldProps): ReactNode {
  const sheet = useSheet();
  const query = useApiQuery("club", "/region-options", {}, { enabled: sheet.props.isOpen });

  function selectValue(newValue: string): void {
    sheet.close();
    onChange(newValue);
  }

  return (
    <>
      <SelectField {...field} onPress={sheet.open} />
      <Sheet {...sheet.props} title={field.label} isTall>
        <QueryContent query={query}>
          {(data) => (
            <SearchableOptions options={listOptions(data)} value={value} onChange={selectValue} />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}

/** `America/New_York` gives "New York, America". */
function formatTimeZone(name: string): string {
  return name.replaceAll("_", " ").split("/").reverse().join(", ");
}

export function TimeZoneField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RegionField
      {...props}
      label={t("clubs.form.timeZone")}
      hint={t("clubs.form.timeZoneHint")}
      icon="time-outline"
      text={formatTimeZone(props.value)}
      listOptions={({ timeZones }) =>
        timeZones.map(({ name, utcOffset }) => ({
          value: name,
          title: formatTimeZone(name),
          subtitle: isolateLeftToRight(`UTC${utcOffset}`),
        }))
      }
    />
  );
}

export function CurrencyField({ isFixed, ...props }: FieldProps & { isFixed: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t("clubs.form.currency");
  if (isFixed) {
    return (
      <TextField
        label={label}
        hint={t("errors.currency_fixed")}
        error={props.error}
        icon="lock-closed-outline"
        color="muted"
        value={props.value}
        readOnly
      />
    );
  }
  return (
    <RegionField
      {...props}
      label={label}
      hint={t("clubs.form.currencyHint")}
      icon="cash-outline"
      text={props.value}
      listOptions={({ currencies }) =>
        currencies.map(({ code, name }) => ({ value: code, title: name, subtitle: code }))
      }
    />
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Field, IconButton, Input, ListCard } from "@/components/ui";
import { getNextCourtName, type CourtValue } from "../clubValues";

type Props = { value: CourtValue[]; error?: string; onChange(courts: CourtValue[]): void };

export function CourtsField({ value: courts, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function renameCourt(court: CourtValue, name: string): void {
    onChange(courts.map((other) => (other === court ? { ...court, name } : other)));
  }

  function addCourt(): void {
    const name = getNextCourtName(courts, (number) => t("clubs.form.courtName", { number }));
    onChange([...courts, { name }]);
  }

  return (
    <Field label={t("clubs.form.courts")} error={error}>
      <ListCard>
        {courts.map((court, index) => (
          <View key={index} className="min-h-14 flex-row items-center gap-2 pe-2 ps-4">
            <Input
              aria-label={t("clubs.form.courtLabel", { number: index + 1 })}
              value={court.name}
              onChangeText={(name) => renameCourt(court, name)}
              autoCapitalize="words"
            />
            <IconButton
              icon="remove-circle-outline"
              label={t("clubs.form.removeCourt", { courtName: court.name })}
              variant="ghost"
              isDisabled={courts.length === 1}
              onPress={() => onChange(courts.filter((other) => other !== court))}
            />
          </View>
        ))}
        <Button label={t("clubs.form.addCourt")} icon="add" variant="ghost" onPress={addCourt} />
      </ListCard>
    </Field>
  );
}

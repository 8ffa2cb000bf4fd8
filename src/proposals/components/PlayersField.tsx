import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "@/api/types";
import { Lineup } from "@/components/Lineup";
import { MemberPickerSheet } from "@/components/MemberPickerSheet";
import { Card, Field, FormValue, SegmentedControl, useSheet } from "@/components/ui";
import { FORMATS } from "@/lib/score";
import { useAccount } from "@/session";
import type { ProposalValues } from "../hooks";

const FIELD_BY_SIDE = { A: "partner", B: "secondOpponent" } as const;

type Props = { form: UseFormReturn<ProposalValues>; opponent: Schemas["Player"] };

/** The proposer and the opponent are fixed. In doubles, each side's second slot is chosen. */
export function PlayersField({ form: { control, setValue }, opponent }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const sheet = useSheet();
  const [editedSide, setEditedSide] = useState<Schemas["Side"]>("A");
  const [format, partner, secondOpponent] = useWatch({
    control,
    name: ["format", "partner", "secondOpponent"],
  });
  const isDoubles = format === "doubles";
  const signups = [
    { ...user, userId: user.id, side: "A" as const, slotIndex: 0 },
    { ...opponent, side: "B" as const, slotIndex: 0 },
    partner && { ...partner, side: "A" as const, slotIndex: 1 },
    secondOpponent && { ...secondOpponent, side: "B" as const, slotIndex: 1 },
  ].filter((signup) => signup !== null);

  function editSide(side: Schemas["Side"]): void {
    setEditedSide(side);
    sheet.open();
  }

  return (
    <Card className="gap-4">
      <FormValue control={control} name="format">
        {({ value, onChange }) => (
          <SegmentedControl
            options={FORMATS.map((option) => ({
              value: option,
              label: t(`common.formats.${option}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormValue>
      <Field hint={isDoubles ? t("proposals.doublesHint") : undefined}>
        <Lineup
          format={format}
          signups={signups}
          openSlotText={t("common.choose")}
          onPressOpenSlot={editSide}
          onPressPlayer={isDoubles ? ({ side }) => editSide(side) : undefined}
        />
      </Field>
      <MemberPickerSheet
        {...sheet.props}
        title={t(`proposals.${FIELD_BY_SIDE[editedSide]}`)}
        excludedIds={signups.map(({ userId }) => userId)}
        onSelect={(member) => setValue(FIELD_BY_SIDE[editedSide], member, { shouldDirty: true })}
      />
    </Card>
  );
}

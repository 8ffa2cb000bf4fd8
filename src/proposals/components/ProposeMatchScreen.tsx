import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApiQuery } from "@/api/hooks";
import { useDiscardConfirmation } from "@/api/useApiForm";
import {
  Button,
  CardsSkeleton,
  ChipGroup,
  FormValue,
  Header,
  QueryContent,
  Screen,
  ScrollBody,
  Section,
} from "@/components/ui";
import { useClub } from "@/session";
import { useProposalForm } from "../hooks";
import { PlayersField } from "./PlayersField";
import { TimeOptionsField } from "./TimeOptionsField";

const DURATIONS_MIN = [60, 90, 120];

export function ProposeMatchScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { id: clubId } = useClub();
  const opponentQuery = useApiQuery("players", "/clubs/{clubId}/players/{userId}", {
    params: { clubId, userId },
  });
  const proposalForm = useProposalForm(userId);
  const { form, control, submitForm, isSubmitting } = proposalForm;
  useDiscardConfirmation(proposalForm);
  const [format, partner, secondOpponent] = useWatch({
    control,
    name: ["format", "partner", "secondOpponent"],
  });
  const hasOpenSlot = format === "doubles" && !(partner && secondOpponent);
  const durationOptions = DURATIONS_MIN.map((minutes) => ({
    value: minutes,
    label: t("proposals.minutes", { minutes }),
  }));

  return (
    <Screen
      header={<Header title={t("proposals.title")} />}
      footer={
        opponentQuery.data && (
          <Button
            label={hasOpenSlot ? t("proposals.chooseAllPlayers") : t("proposals.send")}
            icon={hasOpenSlot ? undefined : "send"}
            requiresConnection
            isDisabled={hasOpenSlot}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <ScrollBody>
        <QueryContent query={opponentQuery} skeleton={<CardsSkeleton cardCount={2} />}>
          {(opponent) => (
            <>
              <PlayersField form={form} opponent={opponent} />
              <Section label={t("proposals.times")}>
                <FormValue control={control} name="localOptions">
                  {(field) => <TimeOptionsField {...field} />}
                </FormValue>
              </Section>
              <Section label={t("proposals.duration")}>
                <FormValue control={control} name="durationMin">
                  {(field) => <ChipGroup {...field} options={durationOptions} />}
                </FormValue>
              </Section>
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

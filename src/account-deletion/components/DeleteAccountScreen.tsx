import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import {
  Button,
  Header,
  ListCard,
  ListRow,
  QueryContent,
  RowsSkeleton,
  Screen,
  ScrollBody,
  Section,
  Text,
} from "@/components/ui";
import { useConfirm } from "@/lib/dialogs";
import { showErrorToast, showSuccessToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { endSession } from "@/session";
import { HandoverCard } from "./HandoverCard";

const CONSEQUENCES = [
  { name: "removed", icon: "trash-outline" },
  { name: "kept", icon: "archive-outline" },
  { name: "ended", icon: "exit-outline" },
] as const;

function Consequences(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("accountDeletion.consequences")}>
      <ListCard>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`accountDeletion.${name}.title`)}
            subtitle={t(`accountDeletion.${name}.explanation`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const query = useApiQuery("members", "/me/deletion", {});
  const [successorIdByClubId, setSuccessorIdByClubId] = useState<Record<string, string>>({});
  const [hasTriedDeletion, setHasTriedDeletion] = useState(false);
  const missingClubIds = (query.data?.handovers ?? [])
    .filter(({ club, candidates }) => candidates.length > 0 && !successorIdByClubId[club.id])
    .map(({ club }) => club.id);

  const deletion = useApiMutation({
    mutationFn() {
      const entries = Object.entries(successorIdByClubId);
      const successors = entries.map(([clubId, userId]) => ({ clubId, userId }));
      return requestApi("post", "/me/deletion", { body: { successors } });
    },
    async onSuccess() {
      await endSession(services);
      showSuccessToast(t("accountDeletion.done"));
    },
    onError(error) {
      showErrorToast(error);
      void query.refetch();
    },
  });

  async function confirmDeletion(): Promise<void> {
    setHasTriedDeletion(true);
    if (missingClubIds.length > 0) {
      return;
    }
    const isConfirmed = await confirm({
      title: t("accountDeletion.question"),
      message: t("accountDeletion.warning"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      header={<Header title={t("account.deleteAccount")} />}
      footer={
        <Button
          label={t("accountDeletion.submit")}
          icon="trash-outline"
          variant="danger"
          requiresConnection
          isDisabled={!query.data}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody>
        <Text variant="heading">{t("accountDeletion.warning")}</Text>
        <QueryContent query={query} skeleton={<RowsSkeleton rowCount={1} />}>
          {({ handovers }) =>
            handovers.map((handover) => {
              const clubId = handover.club.id;
              const hasError = hasTriedDeletion && missingClubIds.includes(clubId);
              return (
                <HandoverCard
                  key={clubId}
                  handover={handover}
                  successorId={successorIdByClubId[clubId]}
                  error={hasError ? t("accountDeletion.successorMissing") : undefined}
                  onChange={(userId) =>
                    setSuccessorIdByClubId({ ...successorIdByClubId, [clubId]: userId })
                  }
                />
              );
            })
          }
        </QueryContent>
        <Consequences />
      </ScrollBody>
    </Screen>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { requestApi } from "@/api/client";
import { useApiQuery } from "@/api/hooks";
import type { Schemas } from "@/api/types";
import { Button, CardsSkeleton, Header, QueryContent, Screen, ScrollBody } from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { showSuccessToast } from "@/lib/toast";
import { useClub } from "@/session";
import { getClubChanges, toClubValues } from "../clubValues";
import { useClubForm } from "../useClubForm";
import { ClubFormScreen } from "./ClubFormScreen";
import { ManagerGuard } from "./ManagerGuard";

function SettingsForm({ settings }: { settings: Schemas["ClubSettings"] }): ReactNode {
  const { t } = useTranslation();
  const [initialValues] = useState(() => toClubValues(settings));
  const clubForm = useClubForm({
    defaultValues: initialValues,
    saveClub: (values) =>
      requestApi("patch", "/clubs/{clubId}", {
        params: { clubId: settings.id },
        body: getClubChanges(initialValues, values),
      }),
    onSaved() {
      showSuccessToast(t("clubs.settings.saved"));
      navigateBack();
    },
  });
  return (
    <ClubFormScreen
      title={t("clubs.settings.title")}
      clubForm={clubForm}
      isCurrencyFixed={settings.isCurrencyFixed}
      footer={
        <Button
          label={t("common.save")}
          requiresConnection
          isLoading={clubForm.isSubmitting}
          onPress={clubForm.submitForm}
        />
      }
    />
  );
}

function SettingsLoader(): ReactNode {
  const { t } = useTranslation();
  const club = useClub();
  const query = useApiQuery("club", "/clubs/{clubId}/settings", { params: { clubId: club.id } });
  if (query.data) {
    // The cached settings may be older than the club, which server events keep current.
    return <SettingsForm settings={{ ...query.data, ...club }} />;
  }
  return (
    <Screen header={<Header title={t("clubs.settings.title")} />}>
      <ScrollBody>
        <QueryContent query={query} skeleton={<CardsSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

export function ClubSettingsScreen(): ReactNode {
  return (
    <ManagerGuard>
      <SettingsLoader />
    </ManagerGuard>
  );
}

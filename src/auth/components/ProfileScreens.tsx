import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardConfirmation } from "@/api/useApiForm";
import { Button, Header, IconButton, Screen, ScrollBody, TabHeader, Text } from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { useSignOut } from "../hooks";
import { useProfileForm } from "../useProfileForm";
import { ProfileFields } from "./ProfileFields";

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { control, submitForm, isSubmitting } = useProfileForm();
  return (
    <Screen
      header={
        <TabHeader
          title={t("profile.setupTitle")}
          actions={
            <IconButton icon="log-out-outline" label={t("auth.signOut")} onPress={signOut} />
          }
        >
          <Text variant="small" color="onHeaderMuted">
            {t("profile.setupExplanation")}
          </Text>
        </TabHeader>
      }
      footer={
        <Button
          label={t("common.continue")}
          endIcon="arrow-forward"
          requiresConnection
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <ProfileFields control={control} />
      </ScrollBody>
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profileForm = useProfileForm(navigateBack);
  useDiscardConfirmation(profileForm);
  return (
    <Screen
      header={<Header title={t("profile.editTitle")} />}
      footer={
        <Button
          label={t("common.save")}
          requiresConnection
          isLoading={profileForm.isSubmitting}
          onPress={profileForm.submitForm}
        />
      }
    >
      <ScrollBody>
        <ProfileFields control={profileForm.control} />
      </ScrollBody>
    </Screen>
  );
}

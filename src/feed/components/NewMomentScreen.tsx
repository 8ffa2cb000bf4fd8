import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardConfirmation } from "@/api/useApiForm";
import {
  Button,
  FormTextField,
  FormValue,
  Header,
  Screen,
  ScrollBody,
  Text,
} from "@/components/ui";
import { navigateBack } from "@/lib/navigation";
import { useMomentForm } from "../hooks";
import { GameField } from "./GameField";
import { MediaField } from "./MediaField";

export function NewMomentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A slow upload can finish after the user has left this screen.
  const momentForm = useMomentForm(() => navigation.isFocused() && navigateBack());
  const { control, submitForm, isSubmitting, uploadProgress } = momentForm;
  useDiscardConfirmation(momentForm);
  const media = useWatch({ control, name: "media" });
  return (
    <Screen
      header={<Header title={t("feed.newMoment")} />}
      footer={
        <Button
          label={t("feed.post")}
          requiresConnection
          isDisabled={!media}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <FormValue control={control} name="media">
          {(field) => (
            <MediaField {...field} progress={isSubmitting ? uploadProgress : undefined} />
          )}
        </FormValue>
        <FormTextField
          control={control}
          name="caption"
          label={t("feed.captionLabel")}
          placeholder={t("feed.captionPlaceholder")}
          multiline
        />
        <FormValue control={control} name="game">
          {(field) => <GameField {...field} />}
        </FormValue>
        <Text variant="caption" color="muted">
          {t("feed.audienceHint")}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

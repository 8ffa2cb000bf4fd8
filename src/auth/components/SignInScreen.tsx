import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { ApiError, getErrorMessage } from "@/api/errors";
import { useApiMutation, useApiQuery } from "@/api/hooks";
import { EntryScreen, Wordmark } from "@/components/EntryScreen";
import { Button, Entrance, SegmentedControl, Text, TextField, useSheet } from "@/components/ui";
import { applyLanguage, LANGUAGE_NAMES, useLanguage, type Language } from "@/i18n/language";
import { updatePreferences } from "@/lib/preferences";
import { useServices } from "@/services/context";
import { requestCode } from "../api";
import { LanguageSheet } from "./LanguageSheet";
import { SignInIllustration } from "./SignInIllustration";

type Method = "email" | "phone";

/** On a shorter screen the illustration would push the form's button out of view. */
const MIN_ILLUSTRATION_SCREEN_HEIGHT = 720;

const INPUT_PROPS = {
  email: { icon: "mail-outline", keyboardType: "email-address", autoComplete: "email" },
  phone: { icon: "call-outline", keyboardType: "phone-pad", autoComplete: "tel" },
} as const;

function LanguageButton(): ReactNode {
  const services = useServices();
  const language = useLanguage();
  const sheet = useSheet();

  async function changeLanguage(newLanguage: Language): Promise<void> {
    await updatePreferences({ language: newLanguage });
    await applyLanguage(services, newLanguage);
  }

  return (
    <>
      <Button
        label={LANGUAGE_NAMES[language]}
        icon="globe-outline"
        variant="ghost"
        size="small"
        onPress={sheet.open}
      />
      <LanguageSheet {...sheet.props} value={language} onChange={changeLanguage} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATION_SCREEN_HEIGHT;
  const [method, setMethod] = useState<Method>("email");
  const [inputs, setInputs] = useState({ email: "", phone: "" });
  const options = useApiQuery("account", "/auth/options", {});
  const request = useApiMutation({
    mutationFn: () => requestCode(inputs[method], language),
    onSuccess: (identifier) => router.push({ pathname: "/sign-in-code", params: { identifier } }),
    onError: null,
  });
  const isUnreachable = request.error instanceof ApiError && request.error.code === "network";

  function changeMethod(newMethod: Method): void {
    request.reset();
    setMethod(newMethod);
  }

  return (
    <EntryScreen
      hero={
        <>
          <Wordmark />
          {hasRoomForIllustration && (
            <Entrance index={1}>
              <SignInIllustration />
            </Entrance>
          )}
        </>
      }
    >
      <Text role="heading" variant="hero">
        {t("auth.headline")}
      </Text>
      <Text color="muted" className="mb-2">
        {t("auth.explanation")}
      </Text>
      {options.data?.isPhoneAvailable && (
        <SegmentedControl<Method>
          options={[
            { value: "email", label: t("auth.email.tab") },
            { value: "phone", label: t("auth.phone.tab") },
          ]}
          value={method}
          onChange={changeMethod}
        />
      )}
      <TextField
        key={method}
        {...INPUT_PROPS[method]}
        label={t(`auth.${method}.label`)}
        isLabelHidden
        placeholder={t(`auth.${method}.placeholder`)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={inputs[method]}
        onChangeText={(text) => setInputs({ ...inputs, [method]: text })}
        onSubmitEditing={() => request.mutate()}
        error={request.error ? getErrorMessage(request.error) : undefined}
      />
      <Button
        label={isUnreachable ? t("common.retry") : t("auth.sendCode")}
        endIcon={isUnreachable ? "refresh" : "arrow-forward"}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      <LanguageButton />
    </EntryScreen>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/api/errors";
import { useApiMutation } from "@/api/hooks";
import { EntryScreen } from "@/components/EntryScreen";
import { Button, IconButton, Text } from "@/components/ui";
import { useLanguage } from "@/i18n/language";
import { navigateBack } from "@/lib/navigation";
import { isolateLeftToRight } from "@/lib/text";
import { showSuccessToast } from "@/lib/toast";
import { useServices } from "@/services/context";
import { requestCode, signIn } from "../api";
import { useCountdown } from "../hooks";
import { CODE_LENGTH, CodeField } from "./CodeField";

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ identifier }: { identifier: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const [code, setCode] = useState("");
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useApiMutation({
    mutationFn: (typedCode: string) => signIn(services, { identifier, code: typedCode, language }),
    onError: null,
  });
  const resend = useApiMutation({
    mutationFn: () => requestCode(identifier, language),
    onSuccess() {
      setCode("");
      verification.reset();
      restartCountdown();
      showSuccessToast(t("auth.codeResent"));
    },
  });

  function changeCode(typedCode: string): void {
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH && typedCode !== code) {
      verification.mutate(typedCode);
    }
  }

  return (
    <EntryScreen
      hero={<IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />}
    >
      <Text role="heading" variant="hero">
        {t("auth.codeTitle")}
      </Text>
      <Text color="muted" className="mb-2">
        {t("auth.codeSentTo", { identifier: isolateLeftToRight(identifier) })}
      </Text>
      <CodeField
        value={code}
        onChange={changeCode}
        error={verification.error ? getErrorMessage(verification.error) : undefined}
      />
      <Button
        label={t("auth.signIn")}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Button
        label={
          resendSeconds > 0 ? t("auth.resendIn", { seconds: resendSeconds }) : t("auth.resend")
        }
        variant="ghost"
        size="small"
        isDisabled={resendSeconds > 0}
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </EntryScreen>
  );
}

import { usePreventRemove } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import { useRef } from "react";
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirm } from "@/lib/dialogs";
import { showErrorToast } from "@/lib/toast";
import { getFieldErrors } from "./errors";
import { useApiMutation, type MutationSettings } from "./hooks";

type Settings<Values, Result> = Omit<MutationSettings<Result, Values>, "onError"> & {
  defaultValues: DefaultValues<Values>;
};

export type ApiForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  control: Control<Values>;
  submitForm(): void;
  isSubmitting: boolean;
  getIsSaved(): boolean;
};

/**
 * A form whose rules live on the server. A refused field shows its error beside the form field of
 * the same name, and every value stays as typed.
 */
export function useApiForm<Values extends FieldValues, Result>({
  defaultValues,
  mutationFn,
  ...settings
}: Settings<Values, Result>): ApiForm<Values> {
  const form = useForm<Values>({ defaultValues });
  const isSavedRef = useRef(false);
  const mutation = useApiMutation({
    ...settings,
    async mutationFn(values: Values) {
      const result = await mutationFn(values);
      isSavedRef.current = true;
      return result;
    },
    onError(error, values) {
      for (const [field, message] of Object.entries(getFieldErrors(error))) {
        if (field in values) {
          form.setError(field as Path<Values>, { message }, { shouldFocus: true });
        }
      }
      // The refused field may be scrolled out of view.
      showErrorToast(error);
    },
  });

  function submitForm(): void {
    form.clearErrors();
    void form.handleSubmit((values) => mutation.mutate(values))();
  }

  return {
    form,
    control: form.control,
    submitForm,
    isSubmitting: mutation.isPending,
    getIsSaved: () => isSavedRef.current,
  };
}

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function useDiscardConfirmation<Values extends FieldValues>({
  control,
  getIsSaved,
}: ApiForm<Values>): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  usePreventRemove(isDirty, async ({ data }) => {
    const question = { title: t("common.discardTitle"), confirmLabel: t("common.discard") };
    if (getIsSaved() || (await confirm({ ...question, isDestructive: true }))) {
      navigation.dispatch(data.action);
    }
  });
}

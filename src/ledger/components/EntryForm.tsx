import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Schemas } from "@/api/types";
import { useDiscardConfirmation } from "@/api/useApiForm";
import {
  Button,
  Chip,
  FormTextField,
  FormValue,
  Header,
  Screen,
  ScrollBody,
  SegmentedControl,
} from "@/components/ui";
import { useFormatMoney } from "../money";
import { useEntryForm } from "../useEntryForm";
import { AmountField } from "./AmountField";
import { MembersField } from "./MembersField";

const SUGGESTED_NOTE_KEYS = ["first", "second", "third"] as const;

type Props = { initialKind: Schemas["LedgerEntryKind"]; member?: Schemas["MemberBalance"] };

export function EntryForm({ initialKind, member }: Props): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const apiForm = useEntryForm({
    kind: initialKind,
    members: member ? [{ userId: member.userId, name: member.name }] : [],
  });
  const { control, form } = apiForm;
  const [kind, members, amount] = useWatch({ control, name: ["kind", "members", "amount"] });
  useDiscardConfirmation(apiForm);

  const isForOneMember = members.length <= 1;
  const isForInitialMember = isForOneMember && members[0]?.userId === member?.userId;
  const owedAmount = member && isForInitialMember ? -member.balance : 0;
  const totalText =
    amount && !isForOneMember
      ? t("ledger.form.total", {
          count: members.length,
          amount: formatMoney(amount * members.length),
        })
      : undefined;
  const defaultLabel = t(kind === "charge" ? "ledger.addCharge" : "ledger.recordPayment");
  const suggestedNotes = SUGGESTED_NOTE_KEYS.map((key) => t(`ledger.form.${kind}.notes.${key}`));
  const changeOptions = { shouldDirty: true, shouldValidate: true };

  return (
    <Screen
      header={
        <Header title={t("ledger.form.title")}>
          <SegmentedControl<Schemas["LedgerEntryKind"]>
            surface="header"
            value={kind}
            onChange={(newKind) => form.setValue("kind", newKind)}
            options={[
              { value: "charge", label: t("ledger.entry.charge") },
              { value: "payment", label: t("ledger.entry.payment") },
            ]}
          />
        </Header>
      }
      footer={
        <Button
          label={
            amount ? t(`ledger.form.${kind}.submit`, { amount: formatMoney(amount) }) : defaultLabel
          }
          requiresConnection
          isLoading={apiForm.isSubmitting}
          onPress={apiForm.submitForm}
        />
      }
    >
      <ScrollBody>
        <FormValue control={control} name="members">
          {(field) => <MembersField {...field} />}
        </FormValue>
        <FormValue control={control} name="amount">
          {(field) => (
            <AmountField
              {...field}
              label={t(isForOneMember ? "ledger.amount.label" : "ledger.amount.labelEach")}
              hint={totalText}
            />
          )}
        </FormValue>
        {kind === "payment" && owedAmount > 0 && (
          <View className="flex-row">
            <Chip
              label={t("ledger.form.fullBalance", { amount: formatMoney(owedAmount) })}
              onPress={() => form.setValue("amount", owedAmount, changeOptions)}
            />
          </View>
        )}
        <FormTextField
          control={control}
          name="note"
          label={t("ledger.form.note")}
          placeholder={t("ledger.form.noteHint")}
        />
        <View className="flex-row flex-wrap gap-2">
          {suggestedNotes.map((note) => (
            <Chip
              key={note}
              label={note}
              onPress={() => form.setValue("note", note, changeOptions)}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

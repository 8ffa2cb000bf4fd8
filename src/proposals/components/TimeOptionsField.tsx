import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  DateTimeField,
  Field,
  IconButton,
  ListCard,
  ListRow,
  Sheet,
  Text,
  useSheet,
} from "@/components/ui";
import { addCalendarDays, formatTime, getDatePart } from "@/lib/wallClock";
import { useDates } from "@/session";

const MAX_OPTION_COUNT = 3;

type EditorProps = { value: string; onChange(value: string): void };

function TimeOptionEditor({ value, onChange }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useDates();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t("proposals.date")}
        value={getDatePart(value)}
        minDate={today}
        onChange={(date) => date && onChange(`${date}T${formatTime(value)}`)}
      />
      <DateTimeField
        mode="time"
        label={t("proposals.startTime")}
        value={formatTime(value)}
        onChange={(time) => time && onChange(`${getDatePart(value)}T${time}`)}
      />
    </>
  );
}

type RowProps = { value: string; optionNumber: number; onEdit(): void; onRemove?(): void };

function TimeOptionRow({ value, optionNumber, onEdit, onRemove }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDates();
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={formatDayAndTime(value)}
          start={
            <View className="h-7 w-7 items-center justify-center rounded-full bg-tint">
              <Text variant="caption" weight="bold" color="link" maxFontSizeMultiplier={1.2}>
                {optionNumber}
              </Text>
            </View>
          }
          end={onRemove ? null : undefined}
          onPress={onEdit}
        />
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          label={t("proposals.removeOption", { optionNumber })}
          variant="ghost"
          className="me-1.5"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

type Props = { value: string[]; error?: string; onChange(value: string[]): void };

export function TimeOptionsField({ value: options, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [editedIndex, setEditedIndex] = useState(0);
  const editedOption = options[editedIndex];
  const lastOption = options.at(-1);

  function editOption(index: number): void {
    setEditedIndex(index);
    sheet.open();
  }

  function addOptionAfter(option: string): void {
    onChange([...options, `${addCalendarDays(option, 1)}T${formatTime(option)}`]);
    editOption(options.length);
  }

  function replaceEditedOption(newOption: string): void {
    onChange(options.map((option, index) => (index === editedIndex ? newOption : option)));
  }

  function removeOption(removedIndex: number): void {
    onChange(options.filter((_, index) => index !== removedIndex));
  }

  return (
    <Field hint={t("proposals.timesHint")} error={error}>
      <ListCard>
        {options.map((option, index) => (
          <TimeOptionRow
            key={index}
            value={option}
            optionNumber={index + 1}
            onEdit={() => editOption(index)}
            onRemove={options.length > 1 ? () => removeOption(index) : undefined}
          />
        ))}
        {lastOption && options.length < MAX_OPTION_COUNT && (
          <Button
            label={t("proposals.addOption")}
            icon="add"
            variant="ghost"
            onPress={() => addOptionAfter(lastOption)}
          />
        )}
      </ListCard>
      <Sheet {...sheet.props} title={t("proposals.option", { optionNumber: editedIndex + 1 })}>
        {editedOption && <TimeOptionEditor value={editedOption} onChange={replaceEditedOption} />}
        <Button label={t("common.done")} onPress={sheet.close} />
      </Sheet>
    </Field>
  );
}

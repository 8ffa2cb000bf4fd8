import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  start?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  end?: ReactNode;
  /** Makes the row a radio button, or a checkbox with `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

function RowEnd({ end, isSelected, onPress }: Props): ReactNode {
  if (end !== undefined) {
    return end;
  }
  if (isSelected !== undefined) {
    const name = isSelected ? "checkmark-circle" : "ellipse-outline";
    return <Icon name={name} size={24} color={isSelected ? "link" : "muted"} />;
  }
  return onPress && <Icon name="chevron-forward" size={18} color="muted" />;
}

export function ListRow(props: Props): ReactNode {
  const { title, subtitle, icon, start, value, isSelected, isDestructive, onPress } = props;
  const content = (
    <>
      {start ?? (icon && <Icon name={icon} size={22} color={isDestructive ? "loss" : "link"} />)}
      <View className="flex-1">
        <Text weight="medium" color={isDestructive ? "loss" : "foreground"} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="small" color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      <RowEnd {...props} />
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  const selectionRole = props.isMultiple ? "checkbox" : "radio";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : selectionRole}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<Props, "title" | "subtitle" | "icon" | "isDisabled"> & {
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ value, onChange, isDisabled, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      end={
        <Switch
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onInverse}
          trackColor={{ true: colors.link, false: colors.muted }}
        />
      }
    />
  );
}

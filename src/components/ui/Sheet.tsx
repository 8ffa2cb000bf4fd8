import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/ThemeProvider";
import { IconButton } from "./Button";
import { ListCard } from "./Card";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Text } from "./Text";

const MAX_HEIGHT_RATIO = 0.9;

const styles = StyleSheet.create({ container: { pointerEvents: "box-none" } });

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.cancel")}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-[28px] bg-background" />;
}

/** Keeps VoiceOver inside the sheet. */
function Container({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted opacity-40" />;
}

export type SheetProps = { isOpen: boolean; onClose(): void };

type Props = SheetProps & {
  title: string;
  /** Takes the maximum height, for content whose length changes, such as search results. */
  isTall?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet as high as its content. `children` mount when it opens, outside the screen's
 * navigation context: they can use `router`, `useClub` and `useAccount`, but no route hook.
 */
export function Sheet({ isOpen, onClose, title, isTall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useNavigation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => {
      subscription.remove();
      modal?.close();
    };
  }, [isOpen]);

  // A link or a notification opens its screen under the sheet.
  useEffect(() => {
    if (isOpen) {
      return navigation.addListener("blur", () => closeSheet());
    }
  }, [isOpen, navigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors.background }}
      handleComponent={Handle}
      onDismiss={() => isOpen && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t("common.close")}
              variant="secondary"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export type SheetAction = {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

type ActionSheetProps = SheetProps & { title: string; actions: (SheetAction | false)[] };

/** A menu, or a single choice when the actions have `isSelected`. Choosing closes it. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...action }) => (
            <ListRow
              key={label}
              {...action}
              title={label}
              end={action.isSelected === undefined ? null : undefined}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}

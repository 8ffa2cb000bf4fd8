import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { useIsRightToLeft } from "@/i18n/language";
import { useTheme } from "@/theme/ThemeProvider";
import { KEYBOARD_CLEARANCE } from "@/theme/constants";
import { HeaderBackground, HeaderFrame, NetcordMark, Screen, Text } from "./ui";

const SLANT_HEIGHT = 52;
const APP_NAME = "Netcord";

function SlantedEdge(): ReactNode {
  const { colors } = useTheme();
  const path = useIsRightToLeft() ? "M0 0L100 10V11H0Z" : "M0 10L100 0V11H0Z";
  return (
    <View aria-hidden className="pointer-events-none absolute -inset-x-5 -bottom-[18px]">
      <Svg width="100%" height={SLANT_HEIGHT} viewBox="0 0 100 11" preserveAspectRatio="none">
        <Path d={path} fill={colors.background} />
      </Svg>
    </View>
  );
}

export function Wordmark(): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <NetcordMark size={34} />
      <Text variant="title" color="onHeader">
        {APP_NAME}
      </Text>
    </View>
  );
}

type Props = { hero: ReactNode; footer?: ReactNode; children: ReactNode };

/** The layout of the screens before Home: a tall header with a slanted edge, which scrolls away. */
export function EntryScreen({ hero, footer, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <HeaderFrame>
          <View className="gap-6 pb-16">
            {hero}
            <SlantedEdge />
          </View>
        </HeaderFrame>
        <View className="gap-3 px-5 pt-4" style={{ paddingBottom: bottom + 16 }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the status bar readable once the header has scrolled away. */}
      <View className="absolute inset-x-0 top-0 overflow-hidden" style={{ height: top }}>
        <HeaderBackground />
      </View>
    </Screen>
  );
}

import { vars } from "nativewind";
import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { usePreferences } from "@/lib/preferences";
import {
  createTheme,
  DEFAULT_BRAND,
  type Brand,
  type ColorScheme,
  type Theme,
} from "./createTheme";

const ThemeContext = createContext<Theme>(createTheme(DEFAULT_BRAND, "light"));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

function usePreferredColorScheme(): ColorScheme {
  const { appearance } = usePreferences();
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return appearance === "system" ? systemColorScheme : appearance;
}

type Props = {
  brand?: Brand;
  /** Overrides the user's appearance setting, as a preview does. */
  colorScheme?: ColorScheme;
  className?: string;
  children: ReactNode;
};

/** Sets the colors of `useTheme` and of the color classes. Providers can be nested. */
export function ThemeProvider({
  brand: { primaryColor, accentColor } = DEFAULT_BRAND,
  colorScheme,
  className = "flex-1 bg-background",
  children,
}: Props): ReactNode {
  const preferredColorScheme = usePreferredColorScheme();
  const theme = createTheme({ primaryColor, accentColor }, colorScheme ?? preferredColorScheme);
  const variables = Object.entries(theme.colors).map(([name, color]) => [`--${name}`, color]);
  return (
    <ThemeContext value={theme}>
      <View className={className} style={vars(Object.fromEntries(variables))}>
        {children}
      </View>
    </ThemeContext>
  );
}

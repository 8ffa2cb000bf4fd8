import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ON_PALETTE_COLOR } from "@/theme/collectibleColors";
import { Stripes } from "./ui";

/** The background of a player card or an award. It fills a parent that clips its overflow. */
export function StripedGradient({ colors }: { colors: [string, string] }): ReactNode {
  return (
    <>
      <LinearGradient
        colors={colors}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Stripes color={ON_PALETTE_COLOR} opacity={0.07} />
    </>
  );
}

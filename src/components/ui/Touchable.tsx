import clsx from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** A button with a pressed and a disabled state, and no other style. */
export function Touchable({ className, disabled, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx("active:opacity-70", disabled && "opacity-50", className)}
      {...props}
    />
  );
}

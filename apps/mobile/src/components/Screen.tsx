import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../config/tokens";
import PictureRetry from "./PictureRetry";

interface ScreenProps extends PropsWithChildren {
  /** A `TabHeader` or `PushedHeader`. Either keeps clear of the status bar itself. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a list, or for a layout that fills the screen. */
  scroll?: boolean;
  background?: "page" | "surface" | "black";
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  className?: string;
}

export default function Screen({
  header,
  footer,
  scroll = true,
  background = "page",
  inTabs = false,
  className = "",
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;
  return (
    // Edge to edge, Android no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        backgroundColor: COLORS[background],
        paddingTop: header ? 0 : insets.top,
      }}
    >
      {header}
      <View className="flex-1" style={{ marginBottom: footer ? 0 : bottom }}>
        <PictureRetry>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`grow gap-4 p-4 ${className}`}
            >
              {children}
            </ScrollView>
          ) : (
            <View className={`flex-1 ${className}`}>{children}</View>
          )}
        </PictureRetry>
      </View>
      {footer ? (
        <View
          className={`gap-3 px-5 pt-4 ${background === "black" ? "" : "border-t border-line bg-surface"}`}
          style={{ paddingBottom: Math.max(bottom, 16) }}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

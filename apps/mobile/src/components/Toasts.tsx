import { useEffect, type PropsWithChildren } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster, toast } from "sonner-native";
import { COLORS, RADII, TYPE } from "../config/tokens";
import { TYPEFACES } from "../config/typefaces";
import { errorsOutdated, presentToastsWith } from "../utils/toast";
import Icon from "./Icon";
import { BELOW_HEADER } from "./PushedHeader";
import { sentenceOf } from "./sentence";

const ICONS = {
  success: <Icon name="checkmark-circle" size={20} tone="white" />,
  info: <Icon name="information-circle" size={20} tone="white" />,
  error: <Icon name="alert-circle" size={20} tone="accentBright" />,
};

const OPTIONS = {
  style: {
    backgroundColor: COLORS.ink,
    borderRadius: RADII.card,
    marginHorizontal: 12,
  },
  toastContentStyle: { alignItems: "center", gap: 8 },
  titleStyle: {
    color: COLORS.white,
    fontWeight: "normal",
    writingDirection: "ltr",
    ...TYPEFACES.medium,
    fontSize: TYPE.small.fontSize,
    lineHeight: TYPE.small.lineHeight,
  },
} as const;

const URGENT = { important: true, duration: 6000 };

/** Taps pass through a toast to whatever it covers. */
function Untouchable({ children }: PropsWithChildren) {
  return (
    <View pointerEvents="none" className="w-full">
      {children}
    </View>
  );
}

/** Where the toasts of `utils/toast` appear. */
export default function Toasts() {
  const { top } = useSafeAreaInsets();

  useEffect(
    () =>
      presentToastsWith(({ kind, words }) => {
        // The words are the id, so saying the same thing twice shows one toast.
        toast[kind](sentenceOf(words).children as string, {
          id: words,
          ...(kind === "error" && URGENT),
        });
        if (kind === "error") {
          const stop = errorsOutdated.on(() => {
            stop();
            toast.dismiss(words);
          });
        }
        AccessibilityInfo.announceForAccessibility(words);
      }),
    [],
  );

  return (
    <Toaster
      theme="light"
      offset={top + BELOW_HEADER}
      ToastWrapper={Untouchable}
      gap={6}
      visibleToasts={2}
      icons={ICONS}
      toastOptions={OPTIONS}
    />
  );
}

import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { COLORS, FONTS, RADII, TYPE } from "../config/tokens";
import Icon from "./Icon";

const ICONS = {
  success: <Icon name="checkmark-circle" size={20} tone="white" />,
  info: <Icon name="information-circle" size={20} tone="white" />,
  error: <Icon name="alert-circle" size={20} tone="accentBright" />,
};

const OPTIONS = {
  style: { backgroundColor: COLORS.ink, borderRadius: RADII.card },
  titleStyle: {
    color: COLORS.white,
    fontFamily: FONTS.medium,
    fontWeight: "normal",
    fontSize: TYPE.small.fontSize,
    lineHeight: TYPE.small.lineHeight,
  },
} as const;

/** Where the toasts of `utils/toast` appear. */
export default function Toasts() {
  const { top } = useSafeAreaInsets();
  // Below the header, so that a toast never covers Back.
  return (
    <Toaster
      theme="light"
      offset={top + 64}
      icons={ICONS}
      toastOptions={OPTIONS}
    />
  );
}

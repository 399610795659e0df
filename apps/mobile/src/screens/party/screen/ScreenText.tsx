import type { ComponentProps } from "react";
import AppText from "../../../components/AppText";

/** Text whose size follows the window, since it is read from across a room. */
export default function ScreenText({
  size,
  style,
  ...props
}: ComponentProps<typeof AppText> & { size: number }) {
  return (
    <AppText
      tone="white"
      center
      {...props}
      style={[{ fontSize: size, lineHeight: size * 1.2 }, style]}
    />
  );
}

import { Pressable, type PressableProps } from "react-native";

/** Anything that can be tapped. It dims while pressed. */
export default function Touchable({
  className = "",
  ...props
}: PressableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      className={`active:opacity-70 ${className}`}
    />
  );
}

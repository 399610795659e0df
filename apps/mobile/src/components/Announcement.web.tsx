import { Text } from "react-native";

/** A browser speaks only changes to a live region that is already on the page. */
export default function Announcement({ text }: { text: string }) {
  return (
    <Text
      role="status"
      aria-live="polite"
      className="absolute size-px overflow-hidden opacity-0"
    >
      {text}
    </Text>
  );
}

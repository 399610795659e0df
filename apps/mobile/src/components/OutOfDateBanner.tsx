import { wordsOf } from "../utils/words/wordsOf";
import Banner from "./Banner";

interface OutOfDateBannerProps {
  what: "list" | "strip";
  error: unknown;
  onRetry?: () => void;
  className?: string;
}

/** Stands over what could not be refreshed, which may have been withdrawn since. */
export default function OutOfDateBanner({
  what,
  error,
  onRetry,
  className,
}: OutOfDateBannerProps) {
  return (
    <Banner
      tone="danger"
      message={`This ${what} may be out of date. ${wordsOf(error)}`}
      action={onRetry && { label: "Try again", onPress: onRetry }}
      className={className}
    />
  );
}

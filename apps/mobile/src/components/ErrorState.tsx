import { isRefusal } from "@booth/protocol";
import { wordsOf } from "../utils/words/wordsOf";
import EmptyState from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export default function ErrorState({
  error,
  title = "That didn't load",
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      danger
      icon={
        isRefusal(error, "offline")
          ? "cloud-offline-outline"
          : "alert-circle-outline"
      }
      title={title}
      message={wordsOf(error)}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}

import { toast } from "sonner-native";
import { wordsOf } from "./wordsOf";

// The words are the id, so saying the same thing twice shows one toast.

export function showSuccess(words: string): void {
  toast.success(words, { id: words });
}

export function showNotice(words: string): void {
  toast.info(words, { id: words });
}

/** Takes a caught error, or the words themselves. */
export function showError(error: unknown): void {
  const words = wordsOf(error);
  toast.error(words, { id: words, important: true, duration: 6000 });
}

import { isRefusal } from "@booth/protocol";
import { Signal } from "./signal";
import { wordsOf } from "./words/wordsOf";

interface Toast {
  kind: "success" | "info" | "error";
  words: string;
}

/** In a browser the toasts' code arrives after the first screen. What is said before then waits. */
const waiting: Toast[] = [];
const keep = (toast: Toast) => void waiting.push(toast);
let present: (toast: Toast) => void = keep;

/** The person has tried again or moved on, so the errors on show no longer hold. */
export const errorsOutdated = new Signal();

/** For the one component that draws toasts. Returns a function that stops. */
export function presentToastsWith(presenter: typeof present): () => void {
  present = presenter;
  for (const toast of waiting.splice(0)) present(toast);
  return () => {
    present = keep;
  };
}

export function showSuccess(words: string): void {
  present({ kind: "success", words });
}

export function showNotice(words: string): void {
  present({ kind: "info", words });
}

/** Takes a caught error, or the words themselves. */
export function showError(error: unknown): void {
  if (isRefusal(error, "cancelled")) return;
  present({ kind: "error", words: wordsOf(error) });
}

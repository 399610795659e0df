// For browsers, which fetch the larger parts of the app only when they are needed.
import { Refusal } from "@booth/protocol";
import { z } from "zod";
import { Signal } from "../../../utils/signal";

/** Expo's loader names the file that failed, but a script tag cannot tell it why. */
const LoadFailure = z.object({ request: z.string() });

/** The server has been upgraded, and no longer has this page's files. */
export const codeIsGone = new Signal();

/** For a failed `import()`. Refuses with `app_too_old` if only a reload will help, and else with `offline`. */
export async function explainFailedImport(error: unknown): Promise<never> {
  const url = LoadFailure.safeParse(error).data?.request;
  const answer = url
    ? await fetch(url, { method: "HEAD" }).catch(() => null)
    : null;
  if (answer?.status !== 404) throw new Refusal("offline");
  codeIsGone.emit();
  throw new Refusal(
    "app_too_old",
    "The app has been updated. Reload the page to go on.",
  );
}

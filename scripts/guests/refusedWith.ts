import { RefusalBody, type RefusalCode } from "@booth/protocol";

/** Node loads the app as CommonJS, with a `Refusal` class of its own, so `instanceof` can't tell. */
export const refusedWith = (error: unknown, code: RefusalCode): boolean =>
  RefusalBody.safeParse(error).data?.code === code;

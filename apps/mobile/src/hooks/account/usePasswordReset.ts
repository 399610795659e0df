import { ResetForm, Secret } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { queries, queryClient } from "../../stores/cache";
import { pendingRequestKey, repeatSafely } from "../../stores/repeatSafely";
import { useSessionStore } from "../../stores/session";
import { signIn } from "../../stores/sessionEndings";
import { showSuccess } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";

/** The token comes from an address, which a mail program may have cut short. */
export function usePasswordReset(token: unknown) {
  const secret = Secret.catch("damaged").parse(token);
  const link = useQuery(
    queries.resetLink(secret, pendingRequestKey),
    queryClient,
  );
  const current = useSessionStore((session) => session.account);
  const staysIn = current?.isNameOnly || current?.email === link.data?.email;
  const form = useForm<ResetForm>({
    resolver: zodResolver(ResetForm),
    defaultValues: { password: "" },
  });
  const { errors, isSubmitting: busy, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(async ({ password }) => {
    try {
      await repeatSafely(
        (key) => client.accounts.resetPassword(secret, password, key),
        signIn,
      );
      showSuccess("Your password is changed.");
    } catch (error) {
      form.setError("root", { message: wordsOf(error) });
    }
  });

  return {
    link,
    /** Whoever would be signed out of this device. */
    replaced: staysIn ? null : current,
    control: form.control,
    failure: errors.root?.message,
    busy,
    isDone: isSubmitSuccessful,
    submit: () => void (busy || submit()),
  };
}

import { ResetForm, Secret } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { queries, queryClient } from "../../stores/cache";
import { signIn } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";

/** The token comes from an address, which a mail program may have cut short. */
export function usePasswordReset(token: unknown) {
  const secret = Secret.catch("damaged").parse(token);
  const link = useQuery(queries.resetLink(secret), queryClient);
  const form = useForm<ResetForm>({
    resolver: zodResolver(ResetForm),
    defaultValues: { password: "" },
  });
  const { errors, isSubmitting: busy, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(async ({ password }) => {
    try {
      await signIn(await client.accounts.resetPassword(secret, password));
      showSuccess("Your password is changed.");
    } catch (error) {
      form.setError("root", { message: wordsOf(error) });
    }
  });

  return {
    link,
    control: form.control,
    failure: errors.root?.message,
    busy,
    isDone: isSubmitSuccessful,
    submit: () => void (busy || submit()),
  };
}

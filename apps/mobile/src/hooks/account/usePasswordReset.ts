import { Refusal, ResetForm, Secret } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { beginSession } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";

/** The token comes from an address, which a mail program may have cut short. */
export function usePasswordReset(token: unknown) {
  const form = useForm<ResetForm>({
    resolver: zodResolver(ResetForm),
    defaultValues: { password: "" },
  });
  const { errors, isSubmitting: busy, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(async ({ password }) => {
    try {
      const secret = Secret.safeParse(token).data;
      if (!secret) throw new Refusal("link_expired");
      await beginSession(await client.accounts.resetPassword(secret, password));
      showSuccess("Your password is changed.");
    } catch (error) {
      form.setError("root", { message: wordsOf(error) });
    }
  });

  return {
    control: form.control,
    failure: errors.root?.message,
    busy,
    isDone: isSubmitSuccessful,
    submit: () => void (busy || submit()),
  };
}

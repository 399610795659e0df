import { EmailChange, isRefusal, PasswordChange } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type FieldValues, type UseFormReturn } from "react-hook-form";
import { client } from "../../services/appClient";
import { repeatSafely } from "../../stores/repeatSafely";
import { showAccount, useSessionStore } from "../../stores/session";
import { showSuccess } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";

const { accounts, realtime } = client;

const fieldOf = (error: unknown) =>
  isRefusal(error, "wrong_password") ? "currentPassword" : "root";

function stateOf<Values extends FieldValues>(
  { control, formState, setFocus }: UseFormReturn<Values>,
  submit: () => Promise<void>,
) {
  const { errors, isSubmitting: busy } = formState;
  return {
    control,
    setFocus,
    busy,
    failure: errors.root?.message,
    submit: () => void (busy || submit()),
  };
}

export function usePasswordChange(onSaved: () => void) {
  const form = useForm<PasswordChange>({
    resolver: zodResolver(PasswordChange),
    defaultValues: { currentPassword: "", password: "" },
  });
  const submit = form.handleSubmit(async (values) => {
    try {
      // The server closes all of the person's sockets, ours too.
      await repeatSafely(
        (key) => accounts.changePassword(values, key),
        () => void realtime.wake(),
      );
      showSuccess("Your password is changed.");
      onSaved();
    } catch (error) {
      form.setError(fieldOf(error), { message: wordsOf(error) });
    }
  });
  return stateOf(form, submit);
}

export function useEmailChange(onSaved: () => void) {
  const email = useSessionStore(({ account }) => account?.email ?? "");
  const form = useForm<EmailChange>({
    resolver: zodResolver(EmailChange),
    defaultValues: { email, currentPassword: "" },
  });
  const submit = form.handleSubmit(async (values) => {
    try {
      await repeatSafely(() => accounts.changeEmail(values), showAccount);
      showSuccess(`You now sign in with ${values.email}.`);
      onSaved();
    } catch (error) {
      const field = isRefusal(error, "email_taken") ? "email" : fieldOf(error);
      form.setError(field, { message: wordsOf(error) });
    }
  });
  return stateOf(form, submit);
}

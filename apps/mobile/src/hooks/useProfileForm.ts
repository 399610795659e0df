import { ProfileForm } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { client } from "../services/appClient";
import { changeAccount, useSessionStore } from "../stores/session";
import { wordsOf } from "../utils/wordsOf";

export function useProfileForm(onSaved?: () => void) {
  const account = useSessionStore((session) => session.account);
  const form = useForm<ProfileForm>({
    resolver: zodResolver(ProfileForm),
    defaultValues: { displayName: account?.displayName ?? "" },
  });

  const submit = form.handleSubmit(async (values) => {
    try {
      await changeAccount(() => client.accounts.saveProfile(values));
      onSaved?.();
    } catch (error) {
      form.setError("displayName", { message: wordsOf(error) });
    }
  });

  const { isSubmitting: busy } = form.formState;
  return { control: form.control, busy, submit: () => void (busy || submit()) };
}

import { Email, isRefusal, SignInForm, SignUpForm } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { repeatSafely } from "../../stores/repeatSafely";
import { signIn } from "../../stores/sessionEndings";
import {
  dismissSocialFailure,
  signInWith,
  useSocialStore,
} from "../../stores/socialSignIn";
import { wordsOf } from "../../utils/words/wordsOf";

/** One form for signing in and for a new account, so that switching loses nothing typed. */
export function useSignIn({ startsNew = false } = {}) {
  const [isNew, setIsNew] = useState(startsNew);
  const social = useSocialStore();
  const form = useForm<SignInForm>({
    resolver: zodResolver(isNew ? SignUpForm : SignInForm),
    defaultValues: { email: "", password: "" },
  });
  const { errors, isSubmitting: busy } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const { accounts } = client;
    dismissSocialFailure();
    try {
      if (isNew)
        await repeatSafely((key) => accounts.signUp(values, key), signIn);
      else await signIn(await accounts.signIn(values));
    } catch (error) {
      const field = isRefusal(error, "email_taken") ? "email" : "root";
      form.setError(field, { message: wordsOf(error) });
    }
  });

  function toggleIsNew() {
    form.reset(form.getValues());
    setIsNew(!isNew);
  }

  /** The email as typed so far. If it is not one, its field says so. */
  function askForEmail(): string | undefined {
    void form.trigger("email", { shouldFocus: true });
    return Email.safeParse(form.getValues("email")).data;
  }

  return {
    control: form.control,
    failure: social.failure ?? errors.root?.message,
    busy,
    isNew,
    toggleIsNew,
    dismissFailure: () => {
      dismissSocialFailure();
      form.clearErrors("root");
    },
    askForEmail,
    focusPassword: () => form.setFocus("password"),
    submit: () => void (busy || submit()),
    busyProviderId: social.busyId,
    signInWith: (providerId: string) => void signInWith(providerId),
  };
}

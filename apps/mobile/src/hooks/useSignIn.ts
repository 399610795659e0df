import { isRefusal, SignInForm, SignUpForm } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { client } from "../services/appClient";
import { beginSession } from "../stores/session";
import { wordsOf } from "../utils/wordsOf";

/** One form for signing in and for a new account, so that switching loses nothing typed. */
export function useSignIn() {
  const [isNew, setIsNew] = useState(false);
  const form = useForm<SignInForm>({
    resolver: zodResolver(isNew ? SignUpForm : SignInForm),
    defaultValues: { email: "", password: "" },
  });

  const submit = form.handleSubmit(async (values) => {
    const { accounts } = client;
    try {
      await beginSession(
        await (isNew ? accounts.signUp(values) : accounts.signIn(values)),
      );
    } catch (error) {
      const field = isRefusal(error, "email_taken") ? "email" : "root";
      form.setError(field, { message: wordsOf(error) });
    }
  });

  function toggleIsNew() {
    form.reset(form.getValues());
    setIsNew(!isNew);
  }

  const { errors, isSubmitting: busy } = form.formState;
  return {
    control: form.control,
    failure: errors.root?.message,
    busy,
    isNew,
    toggleIsNew,
    focusPassword: () => form.setFocus("password"),
    submit: () => void (busy || submit()),
  };
}

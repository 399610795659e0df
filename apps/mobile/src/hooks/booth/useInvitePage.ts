import { ProfileForm, type InviteStatus } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { hideInvite, settleInvite, useInviteStore } from "../../stores/invite";
import { askForNotifications } from "../../services/appNotifications";
import { isUnanswered } from "../../stores/repeatSafely";
import { checkInvite, sitDown } from "../../stores/sitDown";
import { wordsOf } from "../../utils/words/wordsOf";

const CHECK_EVERY_MS = 3000;

export const useShownInvite = () => useInviteStore((state) => state.shown);

/** Keeps the count true while the person types, and a full booth may free a seat. */
function useInviteStatus(code: string) {
  const [known, setKnown] = useState<{
    status?: InviteStatus;
    error?: unknown;
  }>({});

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let isWanted = true;
    async function check() {
      try {
        const status = await checkInvite(code);
        if (status) setKnown({ status });
        if (status?.state === "ended") return;
      } catch (error) {
        setKnown(({ status }) => ({ status, error }));
        // Asking about a wrong code again would use up the tries of everyone at this address.
        if (!isUnanswered(error)) return;
      }
      if (isWanted) timer = setTimeout(() => void check(), CHECK_EVERY_MS);
    }
    void check();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [code]);

  return known;
}

export function useInvitePage(code: string) {
  const { status, error } = useInviteStatus(code);
  const form = useForm<ProfileForm>({
    resolver: zodResolver(ProfileForm),
    defaultValues: { displayName: "" },
  });
  const { errors, isSubmitting: busy } = form.formState;

  const submit = form.handleSubmit(async ({ displayName }) => {
    askForNotifications();
    await sitDown(code, displayName).catch((failure: unknown) => {
      const outlook = isUnanswered(failure) ? " This page keeps trying." : "";
      form.setError("root", { message: wordsOf(failure) + outlook });
    });
  });

  return {
    status,
    control: form.control,
    failure: error ? wordsOf(error) : undefined,
    refusal: errors.root?.message,
    busy,
    submit: () => void (busy || submit()),
    signIn: () => void (busy || hideInvite()),
    dismiss: () => settleInvite(code),
  };
}

import { isRefusal, ProfileForm, type InviteStatus } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { hideInvite, settleInvite, useInviteStore } from "../../stores/invite";
import { askForNotifications } from "../../services/appNotifications";
import { isUnanswered } from "../../services/transport/repeats";
import { checkInvite, sitDown } from "../../stores/sitDown";
import type { PartyChoice } from "../../types/party";
import { wordsOf } from "../../utils/words/wordsOf";
import { watchInvite } from "./watchInvite";

export const useShownInvite = () => useInviteStore((state) => state.shown);

/** Keeps the count true while the person types, and a full booth may free a seat. */
function useInviteStatus(code: string) {
  const [known, setKnown] = useState<{
    status?: InviteStatus;
    error?: unknown;
  }>({});

  useEffect(
    () =>
      watchInvite(
        () => checkInvite(code),
        (status) => setKnown({ status }),
        (error) => setKnown(({ status }) => ({ status, error })),
      ),
    [code],
  );

  return known;
}

export function useInvitePage(code: string) {
  const { status, error } = useInviteStatus(code);
  const form = useForm<ProfileForm>({
    resolver: zodResolver(ProfileForm),
    defaultValues: { displayName: "" },
  });
  const { isSubmitting: busy } = form.formState;
  const [refusal, setRefusal] = useState<unknown>(null);
  const [checked, setChecked] = useState(status);
  if (checked !== status) {
    setChecked(status);
    // From the next check on, the page itself says whether the booth is full.
    if (isRefusal(refusal, "booth_full")) setRefusal(null);
  }
  const outlook = isUnanswered(refusal) ? " This page keeps trying." : "";

  const [isOwn, setIsOwn] = useState(false);
  const submit = (choice: PartyChoice) =>
    form.handleSubmit(async ({ displayName }) => {
      askForNotifications();
      setRefusal(null);
      setIsOwn(choice === "ownBooth");
      await sitDown(code, displayName, status?.party && choice).catch(
        setRefusal,
      );
    })();

  return {
    status,
    control: form.control,
    failure: error ? wordsOf(error) : undefined,
    refusal: refusal ? wordsOf(refusal) + outlook : undefined,
    busy,
    isOwn,
    submit: () => void (busy || submit("sitDown")),
    takeOwnBooth: () => void (busy || submit("ownBooth")),
    signIn: () => void (busy || hideInvite()),
    dismiss: () => settleInvite(code),
  };
}

import { ProfileForm } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { pickPhoto } from "../../services/device/camera/photos";
import { showAccount, useSessionStore } from "../../stores/session";
import { dataUriOf } from "../../utils/dataUriOf";
import { showError } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";
import { usePortraitCamera } from "./usePortraitCamera";

/** A new picture, null to remove the portrait, or undefined to leave it as it is. */
type PortraitChange = Uint8Array | null | undefined;

function usePortraitChange() {
  const [change, setChange] = useState<PortraitChange>();
  const [isReading, setIsReading] = useState(false);
  const { take, webcam } = usePortraitCamera();
  const latest = useRef(Promise.resolve(change));

  /** A large picture can take longer to read than the one picked after it. */
  async function replace(picked: Promise<PortraitChange>) {
    const before = latest.current;
    const mine = picked.then((bytes) => (bytes === undefined ? before : bytes));
    latest.current = mine;
    setIsReading(true);
    const bytes = await mine;
    if (latest.current !== mine) return;
    setChange(bytes);
    setIsReading(false);
  }

  /** A picker may never say that it has closed, so nothing waits for it until a photo is chosen. */
  async function choose(from: "camera" | "library" | null): Promise<void> {
    if (!from) return replace(Promise.resolve(null));
    const onChosen = () => void replace(picked);
    const picked: Promise<PortraitChange> = (
      from === "camera" ? take(onChosen) : pickPhoto(from, onChosen)
    )
      .catch(showError)
      .then((photo) => photo?.bytes);
    await picked;
  }

  return {
    change,
    isReading,
    webcam,
    choose,
    /** Waits for a picture that is still being read. */
    latest: () => latest.current,
    forget() {
      latest.current = Promise.resolve(undefined);
      setChange(undefined);
    },
  };
}

/** Nothing leaves the device until the form is submitted. */
export function useProfileForm() {
  const account = useSessionStore((session) => session.account);
  const portrait = usePortraitChange();
  const { change } = portrait;
  const form = useForm<ProfileForm>({
    resolver: zodResolver(ProfileForm),
    defaultValues: { displayName: account?.displayName ?? "" },
  });
  const {
    isSubmitting: busy,
    isSubmitSuccessful: isSaved,
    isDirty,
    errors,
    defaultValues,
  } = form.formState;

  // The name goes last, because saving it ends Profile setup.
  const submit = form.handleSubmit(async (values) => {
    let savedSoFar = "";
    try {
      const bytes = await portrait.latest();
      if (bytes !== undefined) {
        showAccount(await client.accounts.savePortrait(bytes));
        portrait.forget();
        savedSoFar = "Your portrait is saved, but your name is not. ";
      }
      // Not against the account, which another device may have renamed since the form opened.
      if (values.displayName !== defaultValues?.displayName) {
        showAccount(await client.accounts.saveProfile(values));
      }
    } catch (error) {
      form.setError("root", { message: savedSoFar + wordsOf(error) });
    }
  });

  return {
    fields: {
      control: form.control,
      portrait: change === undefined ? (account?.portrait ?? null) : null,
      pickedUri: useMemo(() => (change ? dataUriOf(change) : null), [change]),
      isPortraitBusy: portrait.isReading,
      isSaving: busy,
      failure: errors.root?.message,
      webcam: portrait.webcam,
      onPortrait: portrait.choose,
      onSubmit: () => void (busy || submit()),
    },
    busy,
    isSaved,
    isUnsaved: (isDirty || change !== undefined) && !isSaved,
  };
}

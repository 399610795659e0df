import { ProfileForm } from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { pickPhoto } from "../../services/device/camera/photos";
import { changeAccount, useSessionStore } from "../../stores/session";
import { showError } from "../../utils/toast";
import { wordsOf } from "../../utils/words/wordsOf";
import { useTask } from "../useTask";

/** The name is saved with the form, and a portrait as soon as it is chosen. */
export function useProfileForm() {
  const account = useSessionStore((session) => session.account);
  const form = useForm<ProfileForm>({
    resolver: zodResolver(ProfileForm),
    defaultValues: { displayName: account?.displayName ?? "" },
  });
  const {
    isSubmitting: busy,
    isSubmitSuccessful: isSaved,
    isDirty,
  } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await changeAccount(() => client.accounts.saveProfile(values));
    } catch (error) {
      form.setError("displayName", { message: wordsOf(error) });
    }
  });

  const upload = useTask((bytes: Uint8Array | null) =>
    changeAccount(() => client.accounts.savePortrait(bytes)),
  );
  async function choosePortrait(from: "camera" | "library" | null) {
    if (!from) return void upload.run(null);
    const photo = await pickPhoto(from).catch(showError);
    if (photo) void upload.run(photo.bytes);
  }

  return {
    fields: {
      control: form.control,
      portrait: account?.portrait ?? null,
      isPortraitBusy: upload.busy,
      onPortrait: choosePortrait,
      onSubmit: () => void (busy || submit()),
    },
    busy,
    isSaved,
    isUnsaved: isDirty && !isSaved,
  };
}

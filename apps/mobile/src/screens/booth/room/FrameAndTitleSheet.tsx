import {
  BoothStyle,
  displayNameLength,
  findAddition,
  TITLE_MAX,
  type Booth,
} from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import Banner from "../../../components/Banner";
import FramePicker from "../../../components/Booth/FramePicker";
import Button from "../../../components/Button";
import FormField from "../../../components/FormField";
import Sheet from "../../../components/Sheet";
import { useOwnedAdditions } from "../../../hooks/account/useEmulsion";
import { useBoothStyle } from "../../../hooks/booth/useBoothStyle";
import { useTask } from "../../../hooks/useTask";
import { wordsOf } from "../../../utils/words/wordsOf";

const Form = BoothStyle.omit({ lookId: true });

interface FrameAndTitleSheetProps {
  booth: Booth;
  visible: boolean;
  onClose: () => void;
}

/** It stays mounted while it is closed, so a stray tap beside it loses nothing that was typed. */
export default function FrameAndTitleSheet({
  booth,
  visible,
  onClose,
}: FrameAndTitleSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(Form),
    values: { frameStyleId: booth.frameStyleId, title: booth.title },
  });
  const title = useWatch({ control, name: "title" });
  const { value: frameStyleId, onChange: chooseFrame } = useController({
    control,
    name: "frameStyleId",
  }).field;
  const [failure, setFailure] = useState<string | null>(null);
  const saving = useTask(useBoothStyle(booth).change, (error) =>
    setFailure(wordsOf(error)),
  );
  const save = handleSubmit(async (style) => {
    setFailure(null);
    if (await saving.run(style)) onClose();
  });

  const ownedIds = useOwnedAdditions("frame").map(({ id }) => id);
  // The booth's frame may be an earlier host's.
  const frames = [...new Set([...ownedIds, booth.frameStyleId])].flatMap(
    (id) => findAddition(id) ?? [],
  );
  return (
    <Sheet
      visible={visible}
      busy={saving.busy}
      title="Frame and title"
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button label="Save" busy={saving.busy} onPress={() => void save()} />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        hint="Printed above the date."
        counter={`${displayNameLength(title)}/${TITLE_MAX}`}
        enterKeyHint="done"
        readOnly={saving.busy}
        onSubmitEditing={() => void save()}
      />
      <FramePicker
        frames={frames}
        chosenId={frameStyleId}
        onChoose={chooseFrame}
      />
    </Sheet>
  );
}

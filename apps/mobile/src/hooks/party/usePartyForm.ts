import {
  DEFAULT_FRAME_ID,
  DEFAULT_LOOK_ID,
  PartyForm,
  type Party,
} from "@booth/protocol";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { client } from "../../services/appClient";
import { newId } from "../../services/device/system/newId";
import { queries, queryClient } from "../../stores/cache";
import { wordsOf } from "../../utils/words/wordsOf";
import { useTask } from "../useTask";

export function usePartyForm(onStarted: (party: Party) => void) {
  const { control, handleSubmit } = useForm<PartyForm>({
    resolver: zodResolver(PartyForm),
    defaultValues: {
      title: "",
      frameStyleId: DEFAULT_FRAME_ID,
      lookId: DEFAULT_LOOK_ID,
    },
  });
  // A second press after a lost reply finds the first one's party.
  const [requestId] = useState(() => newId());
  const [failure, setFailure] = useState<string | null>(null);
  const { run, busy } = useTask(
    async (form: PartyForm) => {
      setFailure(null);
      const party = await client.parties.host(form, requestId);
      queryClient.setQueryData(queries.party(party.id).queryKey, party);
      onStarted(party);
    },
    (error) => setFailure(wordsOf(error)),
  );
  return {
    control,
    frame: useController({ control, name: "frameStyleId" }).field,
    look: useController({ control, name: "lookId" }).field,
    failure,
    busy,
    submit: () => void handleSubmit((form) => run(form))(),
  };
}

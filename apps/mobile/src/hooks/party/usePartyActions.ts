import { client } from "../../services/appClient";
import { downloadFile } from "../../services/device/sharing/browserLinks";
import { cache } from "../../stores/cache";
import { showNotice } from "../../utils/toast";
import { useTask } from "../useTask";

const { parties } = client;

/** It is busy until the screen shows its result. */
const useChange = <Args extends unknown[]>(
  partyId: string,
  send: (...args: Args) => Promise<unknown>,
) =>
  useTask(async (...args: Args) => {
    await send(...args);
    await cache.refreshParty(partyId);
  });

/** What an organiser can do to their party. */
export const usePartyActions = (id: string) => ({
  hiding: useChange(id, (stripId: string) => parties.hide(id, stripId)),
  barring: useChange(id, (personId: string) => parties.bar(id, personId)),
  unbarring: useChange(id, (personId: string) => parties.unbar(id, personId)),
  replacing: useChange(id, (code: string) => parties.replaceCode(id, code)),
  revoking: useChange(id, () => parties.revokeScreens(id)),
  ending: useChange(id, () => parties.end(id)),
  deleting: useTask(() => parties.remove(id)),
  downloading: useTask(async () => {
    await downloadFile(await parties.downloadLink(id));
    showNotice("Look for the ZIP in your downloads.");
  }),
});

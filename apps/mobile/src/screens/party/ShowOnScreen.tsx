import type { Party } from "@booth/protocol";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import { useScreenLink } from "../../hooks/party/useScreenLink";
import { useOnline } from "../../hooks/useOnline";

export default function ShowOnScreen({ party }: { party: Party }) {
  const { link, making, open, copy, forget } = useScreenLink(party);
  return (
    <>
      <Button
        label="Show on a screen"
        icon="tv-outline"
        variant="outline"
        className="grow"
        compact
        busy={making.busy}
        disabled={!useOnline()}
        onPress={() => void making.run()}
      />
      <Sheet
        visible={link !== null}
        title="The screen's link"
        subtitle="It needs no sign-in. Whoever has it sees the code and the newest strips, until you revoke it under More."
        cancelLabel="Done"
        onClose={forget}
      >
        <SheetAction
          icon="copy-outline"
          label="Copy link"
          description="Open it on a laptop or TV."
          onPress={copy}
        />
        <SheetAction
          icon="open-outline"
          label="Open on this device"
          onPress={open}
        />
        <AppText selectable variant="caption" tone="muted" center>
          {link}
        </AppText>
      </Sheet>
    </>
  );
}

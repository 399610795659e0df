import { HANDOVER_MINUTES } from "@booth/protocol";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import {
  useHandoverLink,
  type HandoverPurpose,
} from "../../hooks/account/useHandover";
import { useSession } from "../../hooks/account/useSession";

/** The way out of a chat app's browser, where the camera or a provider is refused. Anywhere else it draws nothing. */
export default function ContinueInBrowser({
  purpose = "camera",
}: {
  purpose?: HandoverPurpose;
}) {
  const { account } = useSession();
  const isForCamera = purpose === "camera";
  const { isOffered, link, busy, make, open, copy, forget } =
    useHandoverLink(purpose);
  if (!isOffered) return null;
  return (
    <>
      <Button
        label="Continue in your browser"
        icon="open-outline"
        variant={isForCamera ? "accent" : "outline"}
        busy={busy}
        onPress={make}
      />
      <Sheet
        visible={link !== null}
        title={
          isForCamera ? "Take your seat with you" : "Sign in from your browser"
        }
        subtitle={
          account
            ? `This link signs you in, so send it to nobody. It works once, for ${HANDOVER_MINUTES} minutes.`
            : undefined
        }
        cancelLabel="Close"
        onClose={forget}
      >
        {open && (
          <SheetAction
            icon="open-outline"
            label="Open my browser"
            description="If nothing opens, copy the link."
            onPress={open}
          />
        )}
        <SheetAction
          icon="copy-outline"
          label="Copy link"
          description="Paste it into your browser's address bar."
          onPress={copy}
        />
        <AppText selectable variant="caption" tone="muted" center>
          {link}
        </AppText>
      </Sheet>
    </>
  );
}

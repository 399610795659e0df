import Button from "../../components/Button";
import PartyNotice from "../../components/Party/PartyNotice";
import Sheet from "../../components/Sheet";
import { usePartyQuestion } from "../../hooks/party/usePartyQuestion";

/** For someone signed in: no link or code seats them at a party until they have pressed here. */
export default function PartyNoticeSheet() {
  const question = usePartyQuestion();
  if (!question) return null;
  const { party, choose } = question;
  return (
    <Sheet
      visible
      title={party?.title || "Sit down at the party?"}
      cancelLabel="Not now"
      onClose={() => choose(null)}
      footer={
        <>
          <Button label="Sit down" onPress={() => choose("sitDown")} />
          {party?.isBooth === false && (
            <Button
              label="Our own booth"
              variant="outline"
              onPress={() => choose("ownBooth")}
            />
          )}
        </>
      }
    >
      <PartyNotice />
    </Sheet>
  );
}

import AppText from "../../components/AppText";
import Card from "../../components/Card";
import PartyCard from "../../components/Party/PartyCard";
import { useMyParties } from "../../hooks/party/useMyParties";
import AnotherStrip from "./AnotherStrip";

/** On Booths: the parties that I am a guest of, and those that I organise. */
export default function MyParties({
  onOpen,
}: {
  onOpen: (partyId: string) => void;
}) {
  const { hosted = [], joined = [] } = useMyParties() ?? {};
  const visited = joined.filter(
    ({ id }) => !hosted.some((party) => party.id === id),
  );
  return (
    <>
      {visited.map(({ id, title }) => (
        <Card key={id} padded={false} className="gap-2 px-4 py-3">
          <AppText weight="semibold">{title}</AppText>
          <AnotherStrip partyId={id} />
        </Card>
      ))}
      {hosted.map((party) => (
        <PartyCard
          key={party.id}
          party={party}
          onPress={() => onOpen(party.id)}
        />
      ))}
    </>
  );
}

import { SEAT_COUNT, type InviteStatus } from "@booth/protocol";
import { useEffect, useState, type ComponentType } from "react";
import { View } from "react-native";
import AppText from "../components/AppText";
import Banner from "../components/Banner";
import SeatDots from "../components/Booth/SeatDots";
import Button from "../components/Button";
import PanelTitle from "../components/PanelTitle";
import PartyNotice from "../components/Party/PartyNotice";
import NameField from "../components/Profile/NameField";
import LegalLinks from "../components/Session/LegalLinks";
import WelcomePage from "../components/Session/WelcomePage";
import Spinner from "../components/Spinner";
import { useInvitePage } from "../hooks/booth/useInvitePage";
import type { LegalViewProps } from "./atelier/LegalView";

const SHUT = {
  full: {
    title: "Booth full",
    message: "If someone leaves, you can sit down here.",
  },
  ended: {
    title: "This booth has ended",
    message:
      "Ask your friend for a new code. If you were in it, sign in to see your strip.",
  },
  replaced: {
    title: "This booth has a new code",
    message: "Ask your friend for the new one.",
  },
};

const PARTY_SHUT = {
  ...SHUT,
  ended: {
    title: "This party has ended",
    message: "Its strips are in Rolls, on the devices that made them.",
  },
  replaced: {
    title: "This party has a new code",
    message: "Ask its organiser for the new one.",
  },
};

function headingOf(code: string, status?: InviteStatus) {
  const isOver = status?.state === "ended";
  if (isOver || !status?.party)
    return {
      title: isOver ? "Shared Photo Booth" : "Take a seat",
      subtitle:
        status && !isOver
          ? `You're invited to booth ${code}.`
          : `Your code is ${code}.`,
    };
  const { title, isBooth } = status.party;
  const place = isBooth
    ? "Your friends have kept you a seat."
    : "Make a photo strip with three others.";
  return {
    title: title || "Take a seat",
    subtitle: status.state === "open" ? place : `Your code is ${code}.`,
    // The notice needs the logo's room on a small phone.
    picture: null,
  };
}

function SeatCount({ state, seatsFilled, party }: InviteStatus) {
  // At a party, the booth is chosen only at the press.
  if (state === "ended" || party?.isBooth === false) return null;
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-2"
    >
      <SeatDots filled={seatsFilled} />
      <AppText weight="semibold">
        {`${seatsFilled} of ${SEAT_COUNT} seats taken`}
      </AppText>
    </View>
  );
}

interface InviteScreenProps {
  code: string;
  /** The server has answered, so the page is as usable as it will be. */
  onReady: () => void;
  /** Handed in, so that its code need not come with this page. */
  LegalView: ComponentType<LegalViewProps>;
}

/** What someone signed out sees of an invite: how many are in, and nobody's name or face. */
export default function InviteScreen({
  code,
  onReady,
  LegalView,
}: InviteScreenProps) {
  const {
    status,
    control,
    failure,
    refusal,
    busy,
    isOwn,
    submit,
    takeOwnBooth,
    signIn,
    dismiss,
  } = useInvitePage(code);
  const [legalPage, setLegalPage] = useState<string | null>(null);
  const isReady = Boolean(status ?? failure);
  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  if (legalPage) {
    return <LegalView page={legalPage} onBack={() => setLegalPage(null)} />;
  }
  const isOpen = status?.state === "open";
  const isWholeParty = status?.party?.isBooth === false;
  const shut = isWholeParty ? PARTY_SHUT : SHUT;
  const problem = (isOpen && refusal) || failure;
  return (
    <WelcomePage
      {...headingOf(code, status)}
      links={<LegalLinks onOpen={setLegalPage} />}
    >
      {!isReady && <Spinner size="large" label="Finding the booth" />}
      {status && status.state !== "open" && (
        <PanelTitle {...shut[status.isReplaced ? "replaced" : status.state]} />
      )}
      {status && <SeatCount {...status} />}
      {isOpen && (
        <NameField control={control} readOnly={busy} onSubmit={submit} />
      )}
      {isOpen && status.party && <PartyNotice />}
      {problem && <Banner tone="danger" message={problem} />}
      {isOpen && (
        <Button label="Sit down" busy={busy && !isOwn} onPress={submit} />
      )}
      {isOpen && isWholeParty && (
        <Button
          label="Our own booth"
          variant="outline"
          compact
          className="-my-2"
          busy={busy && isOwn}
          onPress={takeOwnBooth}
        />
      )}
      {isReady && !isOpen && (
        <Button label="Use another code" variant="outline" onPress={dismiss} />
      )}
      {isReady && (
        <Button
          label="I have an account"
          variant="quiet"
          compact
          // A finished booth's code is kept, since it leads its members to their strip.
          onPress={
            status?.isReplaced || (isWholeParty && !isOpen) ? dismiss : signIn
          }
        />
      )}
    </WelcomePage>
  );
}

import { AWAY_LIMIT_MS, isRefusal } from "@booth/protocol";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import type { useStripLab } from "../../hooks/strips/useStripLab";
import { useOnline } from "../../hooks/useOnline";
import type { BoothRoom } from "../../types/booth";
import { visibilityWordsOf } from "../../utils/words/visibilityWords";
import { wordsOf } from "../../utils/words/wordsOf";

interface StripLabFooterProps {
  room: BoothRoom;
  lab: ReturnType<typeof useStripLab>;
}

/** Confirm, or who is waited for. A small phone scrolls the choice out of view, so it is repeated here. */
export default function StripLabFooter({
  room: { booth, isHost },
  lab: { visibility, stickers, confirming, failure },
}: StripLabFooterProps) {
  const online = useOnline();
  const isSaving = visibility.isPending || stickers.isPending;
  const outcome = isSaving
    ? "Saving your choice…"
    : visibilityWordsOf(booth)[visibility.value].outcome;
  const host = booth.seats.find(({ person }) => person.id === booth.hostId);
  const name = host?.person.displayName ?? "";
  const cannotRender = isRefusal(failure, "render_failed");

  if (!isHost) {
    return (
      <>
        {cannotRender && (
          <Banner message="This device couldn't draw the strip, so a friend confirms it." />
        )}
        {host?.awaySince && (
          <Banner
            message={`${name} is away. After ${AWAY_LIMIT_MS / 1000} seconds, one of you can confirm instead.`}
          />
        )}
        <View role="status" aria-live="polite">
          <AppText weight="semibold" center>
            Waiting for host
          </AppText>
          <AppText variant="small" tone="muted" center>
            {`${name} confirms. ${outcome}`}
          </AppText>
        </View>
      </>
    );
  }
  return (
    <>
      {failure !== null && (
        <Banner
          tone={
            cannotRender || isRefusal(failure, "choice_changed")
              ? "warning"
              : "danger"
          }
          message={wordsOf(failure)}
        />
      )}
      <AppText
        aria-live="polite"
        variant="small"
        tone="muted"
        center
        className="-my-1"
      >
        {outcome}
      </AppText>
      <Button
        label="Confirm"
        busy={confirming.busy}
        disabled={!online || isSaving}
        onPress={() => void confirming.run()}
      />
    </>
  );
}

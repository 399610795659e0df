import { ADDITIONS } from "@booth/protocol";
import Banner from "../../components/Banner";
import ErrorState from "../../components/ErrorState";
import OfflineBanner from "../../components/OfflineBanner";
import AdditionTile from "../../components/PrintLab/AdditionTile";
import PackTile from "../../components/PrintLab/PackTile";
import Shelf from "../../components/PrintLab/Shelf";
import WalletCard from "../../components/PrintLab/WalletCard";
import PushedHeader from "../../components/PushedHeader";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import Spinner from "../../components/Spinner";
import { useOnline } from "../../hooks/useOnline";
import { usePrintLab } from "../../hooks/account/usePrintLab";
import type { RootScreenProps } from "../../navigation/types";

const SHELVES = [
  {
    kind: "frame",
    title: "Frame styles",
    note: "Choose one when you open a booth.",
  },
  {
    kind: "sticker",
    title: "Stickers",
    note: "Place them in Strip Lab when you are the host.",
  },
] as const;

export default function PrintLabScreen({
  navigation,
}: RootScreenProps<"PrintLab">) {
  const { wallet, pending, error, refresh, packs, buyingId, buy } =
    usePrintLab();
  const isOnline = useOnline();
  const header = <PushedHeader title="Print Lab" onBack={navigation.goBack} />;

  if (!wallet) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState
            title="Print Lab didn't load"
            error={error}
            onRetry={refresh}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  const isFree = wallet.stores.length === 0;
  /** One purchase goes at a time. */
  const isDisabled = (id: string) =>
    !isOnline || (buyingId !== null && buyingId !== id);
  return (
    <Screen header={header}>
      {!isOnline && <OfflineBanner />}
      {isFree && (
        <Banner
          tone="info"
          icon="gift-outline"
          message="Frame styles and stickers cost nothing here. They are all yours to use."
        />
      )}
      <WalletCard emulsion={wallet.emulsion} pending={pending} />
      {!isFree && (
        <Shelf
          title="Emulsion packs"
          note={
            packs?.length === 0
              ? "Packs are unavailable here."
              : "Emulsion buys frame styles and stickers, for good."
          }
        >
          {packs?.map((pack) => (
            <PackTile
              key={pack.id}
              pack={pack}
              busy={buyingId === pack.id}
              disabled={isDisabled(pack.id)}
              onBuy={() => buy(pack)}
            />
          )) ?? <Spinner label="Loading packs" />}
        </Shelf>
      )}
      {SHELVES.map(({ kind, title, note }) => (
        <Shelf key={kind} title={title} note={note}>
          {ADDITIONS.filter((addition) => addition.kind === kind).map(
            (addition) => (
              <AdditionTile
                key={addition.id}
                addition={addition}
                owned={wallet.ownedIds.includes(addition.id)}
                free={isFree}
                busy={buyingId === addition.id}
                disabled={isDisabled(addition.id)}
                onBuy={() => buy(addition)}
              />
            ),
          )}
        </Shelf>
      ))}
    </Screen>
  );
}

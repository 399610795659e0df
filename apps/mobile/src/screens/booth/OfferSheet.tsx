import { View } from "react-native";
import Button from "../../components/Button";
import Portrait from "../../components/Portrait";
import Sheet from "../../components/Sheet";
import { useOffer } from "../../hooks/booth/useOffer";
import { useOnline } from "../../hooks/useOnline";

export default function OfferSheet() {
  const offer = useOffer();
  const isOnline = useOnline();
  if (!offer) return null;
  return (
    <Sheet
      visible
      busy={offer.busy}
      title={offer.isReopened ? "Take your seat again?" : "Same four again?"}
      subtitle={`${offer.host.displayName} ${offer.isReopened ? "opened the booth again." : "opened a booth for another strip."}`}
      cancelLabel="Not now"
      onClose={offer.decline}
      footer={
        <Button
          label="Take my seat"
          busy={offer.busy}
          disabled={!isOnline}
          onPress={offer.accept}
        />
      }
    >
      <View className="items-center pb-2">
        <Portrait person={offer.host} size={80} />
      </View>
    </Sheet>
  );
}

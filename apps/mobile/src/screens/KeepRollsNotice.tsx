import { useNavigation, type NavigationProp } from "@react-navigation/native";
import Banner from "../components/Banner";
import { useIsNameOnly } from "../hooks/account/useSession";
import { useIsLocalHttps } from "../hooks/account/useSite";
import type { RootParams } from "../navigation/types";

/** Offers an account to someone with only a name. Anyone else sees nothing. */
export default function KeepRollsNotice({ className }: { className?: string }) {
  const navigation = useNavigation<NavigationProp<RootParams>>();
  const isLocalHttps = useIsLocalHttps();
  if (!useIsNameOnly()) return null;
  // An account on this server would not keep them either.
  if (isLocalHttps) {
    return (
      <Banner
        message="Save your strips before you leave this Wi-Fi."
        className={className}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="film-outline"
      message="You can reach your rolls only on this device."
      action={{
        label: "Keep your rolls",
        onPress: () => navigation.navigate("KeepRolls"),
      }}
      className={className}
    />
  );
}

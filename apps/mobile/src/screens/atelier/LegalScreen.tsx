import { useWayBack } from "../../hooks/useWayBack";
import type { RootScreenProps } from "../../navigation/types";
import LegalView from "./LegalView";

export default function LegalScreen({ route }: RootScreenProps<"Legal">) {
  return <LegalView page={route.params.page} onBack={useWayBack()} />;
}

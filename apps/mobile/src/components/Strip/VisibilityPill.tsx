import type { Visibility } from "@booth/protocol";
import Pill from "../Pill";

export default function VisibilityPill({
  visibility,
}: {
  visibility: Visibility;
}) {
  return visibility === "shown" ? (
    <Pill label="Shown" icon="earth-outline" tone="success" />
  ) : (
    <Pill label="Private" icon="lock-closed-outline" />
  );
}

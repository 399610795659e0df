import { isLoopback } from "@booth/protocol";
import Banner from "../Banner";

/** Says so if an invite's link leads nowhere from another device. */
export default function LoopbackBanner({ link }: { link: string }) {
  if (!isLoopback(new URL(link).hostname)) return null;
  return (
    <Banner
      tone="info"
      message="This invite works only on this computer. For phones on your Wi-Fi, start the server with “npm run party” or “shared-photo-booth party”."
    />
  );
}

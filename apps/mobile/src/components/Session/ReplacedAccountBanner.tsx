import type { Account } from "@booth/protocol";
import Banner from "../Banner";

/** On a link's page, when going on would sign someone else out. */
export default function ReplacedAccountBanner({
  account,
}: {
  account: Account;
}) {
  const name = account.displayName ?? "the present account";
  const loss = account.isNameOnly
    ? " With only a name, their rolls would be lost."
    : "";
  return <Banner message={`This signs ${name} out of this browser.${loss}`} />;
}

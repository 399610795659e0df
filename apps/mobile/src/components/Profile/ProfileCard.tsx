import type { Account } from "@booth/protocol";
import AppText from "../AppText";
import Card from "../Card";
import Portrait from "../Portrait";

export default function ProfileCard({ account }: { account: Account }) {
  const displayName = account.displayName ?? "";
  return (
    <Card className="items-center gap-1">
      <Portrait person={{ ...account, displayName }} size={80} />
      <AppText variant="title" center className="mt-2 max-w-full">
        {displayName}
      </AppText>
      {account.email && (
        <AppText variant="small" tone="muted" center className="max-w-full">
          {account.email}
        </AppText>
      )}
    </Card>
  );
}

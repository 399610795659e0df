import type { PropsWithChildren } from "react";
import AppText from "../AppText";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import PushedHeader from "../PushedHeader";
import Screen from "../Screen";

interface ChangePageProps extends PropsWithChildren {
  title: string;
  /** What else saving does. */
  consequence: string;
  failure: string | undefined;
  busy: boolean;
  onSave: () => void;
  onBack: () => void;
}

/** The page around a form that changes how a person signs in. */
export default function ChangePage({
  title,
  consequence,
  failure,
  busy,
  onSave,
  onBack,
  children,
}: ChangePageProps) {
  return (
    <Screen
      header={
        <PushedHeader title={title} onBack={() => void (busy || onBack())} />
      }
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button label="Save" variant="dark" busy={busy} onPress={onSave} />
        </>
      }
    >
      <Card className="gap-4">{children}</Card>
      <AppText variant="small" tone="muted" center>
        {consequence}
      </AppText>
    </Screen>
  );
}

import AppText from "../AppText";
import Touchable from "../Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export default function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-touch min-w-touch items-center justify-center"
    >
      <AppText variant="small" weight="medium" tone="muted">
        {label}
      </AppText>
    </Touchable>
  );
}

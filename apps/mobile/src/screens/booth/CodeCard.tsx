import CodeField from "../../components/Booth/CodeField";
import Button from "../../components/Button";
import Card from "../../components/Card";
import { useJoinByCode } from "../../hooks/booth/useJoinByCode";

/** On the first screen: a code leads to the same page as its link. */
export default function CodeCard() {
  const { code, choices, failure, canJoin, enter, join } = useJoinByCode();
  return (
    <Card className="gap-3">
      <CodeField
        code={code}
        choices={choices}
        autoFocus={false}
        failure={failure}
        onChangeText={enter}
        onSubmit={join}
      />
      {code !== "" && (
        <Button label="Join" disabled={!canJoin} onPress={join} />
      )}
    </Card>
  );
}

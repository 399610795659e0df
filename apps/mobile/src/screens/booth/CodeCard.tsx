import { useId } from "react";
import { View } from "react-native";
import Banner from "../../components/Banner";
import CodeField from "../../components/Booth/CodeField";
import Button from "../../components/Button";
import Card from "../../components/Card";
import { useJoinByCode } from "../../hooks/booth/useJoinByCode";

/** On the first screen: a code leads to the same page as its link. */
export default function CodeCard() {
  const { code, choices, failure, canJoin, enter, join } = useJoinByCode();
  const errorId = useId();
  return (
    <Card className="gap-3">
      <CodeField
        code={code}
        choices={choices}
        autoFocus={false}
        errorId={failure ? errorId : undefined}
        onChangeText={enter}
        onSubmit={join}
      />
      {failure && (
        <View id={errorId}>
          <Banner tone="danger" message={failure} />
        </View>
      )}
      {code !== "" && (
        <Button label="Join" disabled={!canJoin} onPress={join} />
      )}
    </Card>
  );
}

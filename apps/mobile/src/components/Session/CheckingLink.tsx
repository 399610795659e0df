import { isRefusal } from "@booth/protocol";
import { wordsOf } from "../../utils/words/wordsOf";
import Banner from "../Banner";
import Button from "../Button";
import Spinner from "../Spinner";

interface CheckingLinkProps {
  /** Undefined until the server has answered. */
  error: unknown;
  onRetry: () => void;
}

/** Stands in for a link's form until the server has said that the link is good. */
export default function CheckingLink({ error, onRetry }: CheckingLinkProps) {
  if (!error) return <Spinner size="large" label="Checking your link" />;
  return (
    <>
      <Banner tone="danger" message={wordsOf(error)} />
      {!isRefusal(error, "link_expired") && (
        <Button label="Try again" variant="outline" onPress={onRetry} />
      )}
    </>
  );
}

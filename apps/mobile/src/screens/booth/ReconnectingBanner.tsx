import Banner from "../../components/Banner";
import { useOnline } from "../../hooks/useOnline";

export default function ReconnectingBanner({
  className,
}: {
  className?: string;
}) {
  if (useOnline()) return null;
  return (
    <Banner icon="sync-outline" message="Reconnecting" className={className} />
  );
}

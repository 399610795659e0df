import Banner from "./Banner";

export default function OfflineBanner({ className }: { className?: string }) {
  return (
    <Banner
      icon="cloud-offline-outline"
      message="You're offline."
      className={className}
    />
  );
}

import { View, type ViewProps } from "react-native";

interface CardProps extends ViewProps {
  padded?: boolean;
}

export default function Card({
  padded = true,
  className = "",
  ...props
}: CardProps) {
  return (
    <View
      {...props}
      className={`rounded-card bg-surface shadow-card ${padded ? "p-5" : ""} ${className}`}
    />
  );
}

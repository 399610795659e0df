import "react-native";

// Props that react-native-web understands and phones ignore.
declare module "react-native" {
  interface PressableProps {
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface TextProps {
    "aria-level"?: number;
  }
  interface TextInputProps {
    "aria-invalid"?: boolean;
    "aria-describedby"?: string;
  }
}

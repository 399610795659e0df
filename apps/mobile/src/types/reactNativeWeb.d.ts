declare module "react-native-web" {
  /** It has left React Native, and still schedules the web's lists. */
  export const InteractionManager: { setDeadline(ms: number): void };
}

import { Component, type PropsWithChildren } from "react";
import { reportError } from "../utils/reportError";
import Column from "./Column";
import ErrorState from "./ErrorState";
import Screen from "./Screen";

/** Offers a fresh start when a screen throws, where React would leave a blank page. */
export default class CrashGuard extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column>
        <Screen>
          <ErrorState
            title="Something went wrong"
            error="Your booth and your strips are safe on the server."
            onRetry={() => this.setState({ crashed: false })}
          />
        </Screen>
      </Column>
    );
  }
}

import { Component, type ReactNode } from "react";
import sleepingDog from "@/assets/art/sleeping-dog.svg";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

interface State {
  hasCrashed: boolean;
}

/** Catches a screen that throws. Going back mounts the navigator anew, which opens on Today. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          art={sleepingDog}
          title="That page didn’t open."
          text="Everything you saved is safe on this phone."
        >
          <Button label="Back to Today" onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}

/** A text button that a component renders on behalf of its caller. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the whole set. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Shown as a dot before the label. */
  color?: string;
}

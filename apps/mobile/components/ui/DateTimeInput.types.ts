export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

export interface MomentPickerProps {
  /** What a screen reader says. */
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  /** The last date on offer. */
  latest?: string;
  onChange: (value: string) => void;
}

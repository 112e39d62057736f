/** One half of a date and time. A change keeps the other half. */
export interface MomentProps {
  part: 'date' | 'time';
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  maximumDate?: Date;
}

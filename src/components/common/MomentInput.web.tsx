import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { radius, space, typeScale, useAppTheme } from '@/theme';
import type { MomentProps } from './moment';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function MomentInput({ part, label, value, onChange, maximumDate }: MomentProps): ReactElement {
  const { colors } = useAppTheme();
  // A half-typed date is not one yet, and must not be overwritten while the user types.
  const [typed, setTyped] = useState<string | null>(null);
  const saved = { date: format(value, patterns.date), time: format(value, patterns.time) };

  function take(text: string) {
    const picked = new Date(part === 'date' ? `${text}T${saved.time}` : `${saved.date}T${text}`);
    const whole = picked.getFullYear() >= 1000;
    setTyped(whole ? null : text);
    if (whole) onChange(picked);
  }

  return (
    <input
      type={part}
      aria-label={label}
      value={typed ?? saved[part]}
      max={maximumDate && format(maximumDate, patterns.date)}
      onChange={(event) => take(event.target.value)}
      onBlur={() => setTyped(null)}
      style={{
        ...box,
        color: colors.onSurface,
        background: colors.surface,
        border: `1px solid ${colors.outline}`,
        outlineColor: colors.fairway,
      }}
    />
  );
}

const box = {
  flex: '1 1 auto',
  minWidth: 0,
  height: 48,
  boxSizing: 'border-box',
  // The browser's own icon brings its margin, and a small phone needs the room for "AM".
  padding: `0 ${space.xs}px 0 ${space.sm}px`,
  borderRadius: radius.field,
  fontFamily: typeScale.body.fontFamily,
  fontSize: typeScale.body.fontSize,
} as const;

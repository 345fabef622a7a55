import { use, useState, type ReactNode } from 'react';
import type { MomentPickerProps } from './moment-picker-props';
import { TextZoomContext } from './text-zoom';
import { SchemeContext, useColors } from './theme';
import { RADIUS, TOUCH_TARGET, TYPE } from './tokens';

const FIELD_HEIGHT = 50;

/** The browser's own picker of a date or a time. */
export function MomentPicker({ label, mode, value, latest, onChange }: MomentPickerProps): ReactNode {
  const colors = useColors();
  // A half-typed date or time reads as empty. If she leaves it so, the last whole one comes back.
  const [isHalfTyped, setIsHalfTyped] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      required
      max={latest}
      value={isHalfTyped ? '' : value}
      onChange={({ target }) => {
        setIsHalfTyped(target.value === '');
        if (target.value !== '') onChange(target.value);
      }}
      onBlur={() => setIsHalfTyped(false)}
      style={{
        boxSizing: 'border-box',
        maxWidth: '100%',
        minHeight: mode === 'date' ? FIELD_HEIGHT : TOUCH_TARGET,
        paddingInline: 12,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.field,
        background: colors.card,
        color: colors.ink,
        colorScheme: use(SchemeContext),
        fontFamily: TYPE.body.fontFamily,
        fontSize: Number(TYPE.body.fontSize) * use(TextZoomContext),
      }}
    />
  );
}

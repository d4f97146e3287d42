import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { SliderProps } from './Slider';

/** The browser's own, since the library's cannot be reached from a keyboard. */
export function Slider(props: SliderProps): ReactNode {
  const { label, value, max, color, trackColor, onSlide, onChange } = props;
  const input = useRef<HTMLInputElement>(null);
  const commit = useEffectEvent(() => onChange(input.current?.valueAsNumber ?? value));

  useEffect(() => {
    if (input.current) input.current.valueAsNumber = value;
  }, [value]);

  // React's `onChange` is the browser's "input". Its "change" comes when the thumb is let go.
  useEffect(() => {
    const element = input.current;
    element?.addEventListener('change', commit);
    return () => element?.removeEventListener('change', commit);
  }, []);

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      min={1}
      max={max}
      onChange={({ target }) => onSlide(target.valueAsNumber)}
      // A thumb that is brought back to where it was makes no "change".
      onPointerUp={({ currentTarget }) => currentTarget.valueAsNumber === value && onChange(value)}
      style={{
        height: 44,
        width: '100%',
        margin: 0,
        accentColor: color,
        cursor: 'pointer',
        appearance: 'none',
        background: `linear-gradient(${trackColor}, ${trackColor}) center / 100% 4px no-repeat`,
      }}
    />
  );
}

import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

/** A choice of a whole number from 1 to `max`. */
export interface SliderProps {
  label: string;
  value: number;
  max: number;
  color: string;
  trackColor: string;
  /** While the thumb moves. */
  onSlide: (value: number) => void;
  onChange: (value: number) => void;
}

export function Slider(props: SliderProps): ReactNode {
  const { label, value, max, color, trackColor, onSlide, onChange } = props;
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={1}
      maximumValue={max}
      step={1}
      tapToSeek
      minimumTrackTintColor={trackColor}
      maximumTrackTintColor={trackColor}
      thumbTintColor={color}
      onValueChange={onSlide}
      onSlidingComplete={onChange}
      style={{ height: 44 }}
    />
  );
}

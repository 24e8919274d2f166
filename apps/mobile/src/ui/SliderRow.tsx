import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './ListRow';
import { MIN_TARGET_SIZE, SPACING, useTheme } from './theme';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

interface SliderRowProps {
  label: string;
  value: number;
  range: SliderRange;
  formatValue: (value: number) => string;
  /** Called when a drag ends, and for each step that a screen reader makes. */
  onChange: (value: number) => void;
}

/** The native slider reports 32-bit floats, so 0.8 arrives as 0.800000011920929. */
function roundSliderValue(value: number): number {
  return Number(value.toFixed(3));
}

export function SliderRow({ label, value, range, formatValue, onChange }: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const isDraggingRef = useRef(false);
  const valueText = formatValue(draggedValue ?? value);

  function commitValue(sliderValue: number): void {
    isDraggingRef.current = false;
    setDraggedValue(null);
    onChange(roundSliderValue(sliderValue));
  }

  function handleValueChange(sliderValue: number): void {
    if (isDraggingRef.current) setDraggedValue(roundSliderValue(sliderValue));
    else if (sliderValue !== value) commitValue(sliderValue);
  }

  return (
    <View>
      <ListRow label={label} value={valueText} />
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuetext={valueText}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        onSlidingStart={() => (isDraggingRef.current = true)}
        onValueChange={handleValueChange}
        onSlidingComplete={commitValue}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inputBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, marginHorizontal: SPACING.lg, marginTop: -SPACING.md, marginBottom: SPACING.xs },
});

/** @param {import('../../src/app/services').TimePickerProps} props */
export function TimePicker({ value, onChange, accessibilityLabel, isDark }) {
  return (
    <input
      type="time"
      className={isDark ? 'time-picker dark' : 'time-picker'}
      aria-label={accessibilityLabel}
      value={value}

      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

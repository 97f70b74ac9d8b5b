const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  onDismiss,
}) => {
  const handleChange = ({ target }) => {
    if (target.validity.valid) {
      onChange(target.value);
    }
  };

  const handleKeyDown = ({ key }) => {
    if (key === 'Escape') {
      onDismiss();
    }
  };

  return (
    <input
      type="date"
      className="system-date-picker"
      data-testid="date-picker"
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      onKeyDown={handleKeyDown}
    />
  );
};

export default DatePicker;

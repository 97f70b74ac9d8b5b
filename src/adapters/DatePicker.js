import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  onDismiss,
}) => {
  // Android resets the open dialog whenever a handler's identity changes.
  const handlersRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    handlersRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback((event, date) => {
    handlersRef.current.onChange(lightFormat(date, 'yyyy-MM-dd'));
  }, []);
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="light"
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
};

export default DatePicker;

import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

// The library picks an instant. On a fixed day in UTC, neither the device's zone nor a clock change shifts it.
function buildPickerProps(clockMinutes, onChange) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2001, 0, 1, 0, clockMinutes)),
    onValueChange: (_event, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
  };
}

/** The library's component would open the dialog again, resetting its hands, whenever a callback changes. */
function TimeDialog({value, onChange, onClose}) {
  const closeDialog = useEffectEvent(() => onClose());
  const confirmTime = useEffectEvent(clockMinutes => {
    onChange(clockMinutes);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerProps(value, confirmTime),
      onDismiss: closeDialog,
      onError: closeDialog,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export function TimePicker({value, onChange, onClose, isDark, renderSheet}) {
  if (Platform.OS === 'android') {
    return <TimeDialog value={value} onChange={onChange} onClose={onClose} />;
  }
  return renderSheet(
    <DateTimePicker
      testID="time-picker"
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.spinner}
      {...buildPickerProps(value, onChange)}
    />,
  );
}

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});

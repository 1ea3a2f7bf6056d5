import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { getPortableTimeZone } from '@/utils/timeZones';

import type { DatePickerProps } from '../types';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <DateTimePicker
      mode={props.mode}
      display="spinner"
      value={props.value}
      minimumDate={props.minimumDate}
      timeZoneName={getPortableTimeZone(props.timeZone)}
      themeVariant={props.colorScheme}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

/** Opens once. The library's component would reopen the dialog whenever its parent renders. */
function AndroidDialog(props: DatePickerProps): null {
  const [initialProps] = useState(props);
  useEffect(() => {
    const { mode, value, minimumDate, timeZone, onChange, onClose } = initialProps;
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      timeZoneName: getPortableTimeZone(timeZone),
      onDismiss: onClose,
      onValueChange(_event, pickedValue) {
        onClose();
        onChange(pickedValue);
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [initialProps]);
  return null;
}

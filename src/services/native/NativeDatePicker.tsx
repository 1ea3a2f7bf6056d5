import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode={props.mode}
      display={isDialog ? 'default' : 'spinner'}
      value={props.value}
      minimumDate={props.minimumDate}
      timeZoneName={props.timeZone}
      themeVariant={props.colorScheme}
      onDismiss={props.onClose}
      onValueChange={(_event, value) => {
        if (isDialog) {
          props.onClose();
        }
        props.onChange(value);
      }}
    />
  );
}

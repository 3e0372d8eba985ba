import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';

import { spacing } from '../../tokens/geometry';
import { OptionPicker } from '../modals/OptionPicker';
import { FieldError } from './FormField';
import { FormInput, PhoneInput } from './FormInput';
import { SelectField } from './SelectField';
import { Stepper } from './Stepper';
import { SwitchItem } from './SwitchItem';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';

// Each component binds one input to the react-hook-form field `name` of `control`.

function useTextInputProps({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function ControlledInput({ control, name, ...inputProps }) {
  return <FormInput {...useTextInputProps({ control, name })} {...inputProps} />;
}

export function ControlledPhoneInput({ control, name, ...inputProps }) {
  return <PhoneInput {...useTextInputProps({ control, name })} {...inputProps} />;
}

export function ControlledSwitch({ control, name, ...switchProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchItem
      value={field.value}
      onValueChange={field.onChange}
      error={fieldState.error?.message}
      {...switchProps}
    />
  );
}

export function ControlledStepper({ control, name, ...stepperProps }) {
  const { field } = useController({ control, name });
  return <Stepper value={field.value} onChange={field.onChange} {...stepperProps} />;
}

export function ControlledSelect({ control, name, label, options, isSearchable, ...selectProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <>
      <SelectField
        label={label}
        valueLabel={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        {...selectProps}
      />
      <OptionPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}

/** Shows an error at the path `name.day` under that day, and one at `name` under the editor. */
export function ControlledWeeklyHours({ control, name, ...editorProps }) {
  const { field, fieldState } = useController({ control, name });
  const errorsByDay = Object.fromEntries(
    Object.keys(field.value).map((day) => [day, fieldState.error?.[day]?.message]),
  );

  return (
    <View style={styles.weeklyHours}>
      <WeeklyHoursEditor
        value={field.value}
        onChange={field.onChange}
        errors={errorsByDay}
        {...editorProps}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  weeklyHours: { gap: spacing[8] },
});

import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  ControlledInput,
  createThemedStyles,
  radii,
  spacing,
  TextLink,
  Typography,
} from '../../../design-system';

/** A multi-line field. While it is empty, it shows `example` with a link that fills it in. */
export function ExampleField({ form, name, label, example, children, ...inputProps }) {
  const styles = useStyles();
  const isEmpty = !useWatch({ control: form.control, name });

  return (
    <View style={styles.field}>
      <ControlledInput
        control={form.control}
        name={name}
        label={label}
        multiline
        isOptional
        {...inputProps}
      />
      {isEmpty && (
        <View style={styles.example}>
          <View style={styles.heading}>
            <Typography variant="labelSmall" color="textSecondary">
              Example
            </Typography>
            <TextLink
              label="Use this"
              accessibilityLabel={`Use the example for ${label}`}
              onPress={() => form.setValue(name, example, { shouldDirty: true })}
            />
          </View>
          <Typography variant="bodySmall" color="textSecondary">
            {example}
          </Typography>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing[8], paddingBottom: spacing[8] },
  example: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useDeviceServices } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../tokens/geometry';
import { FormField } from '../input/FormField';
import { useSnackbar } from '../modals/Snackbar';
import { Typography } from '../structure/Typography';
import { Button } from './Button';
import { ToolbarButton } from './ToolbarButton';

const SECRET_MASK = '••••••••••••';

/** A read-only value with a copy button. With `isSecret`, the value is masked until revealed. */
export function CopyField({ label, value, isSecret = false, hint }) {
  const styles = useStyles();
  const { clipboard } = useDeviceServices();
  const showSnackbar = useSnackbar();
  const [isRevealed, setIsRevealed] = useState(false);
  const isMasked = isSecret && !isRevealed;

  async function copyValue() {
    await clipboard.copyText(value);
    showSnackbar(`${label} copied`);
  }

  return (
    <FormField label={label} hint={hint}>
      <View style={styles.row}>
        <View style={[styles.valueFrame, isSecret && styles.secretFrame]}>
          <Typography
            variant="bodySmall"
            numberOfLines={isRevealed ? undefined : 1}
            selectable={!isMasked}
            style={styles.value}
          >
            {isMasked ? SECRET_MASK : value}
          </Typography>
          {isSecret && (
            <ToolbarButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={`${isRevealed ? 'Hide' : 'Reveal'} ${label}`}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
        <Button
          variant="tonal"
          size="small"
          icon="content-copy"
          label="Copy"
          accessibilityLabel={`Copy ${label}`}
          onPress={copyValue}
        />
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing[8] },
  valueFrame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingStart: spacing[12],
    paddingEnd: spacing[12],
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  secretFrame: { paddingEnd: 0 },
  value: { flex: 1, paddingVertical: spacing[8] },
}));

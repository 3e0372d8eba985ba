import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** An event between two messages, such as a saved answer or a transfer. */
export function ConversationMarker({ icon = 'check-circle', tone = 'teal', label }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} tone={tone} />
      <Typography variant="labelSmall" tone={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[4],
    paddingHorizontal: spacing[16],
  },
  label: { flexShrink: 1 },
});

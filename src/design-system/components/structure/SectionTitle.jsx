import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/geometry';
import { TextLink } from '../actions/TextLink';
import { Typography } from './Typography';

/** A heading over a panel, with a `detail` text or a link at the trailing edge. */
export function SectionTitle({ title, detail, actionLabel, onAction, style }) {
  return (
    <View style={[styles.row, style]}>
      <Typography role="heading" variant="titleSmallBold" style={styles.title}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="bodySmall" color="textTertiary">
          {detail}
        </Typography>
      ) : null}
      {onAction && <TextLink label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[12],
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

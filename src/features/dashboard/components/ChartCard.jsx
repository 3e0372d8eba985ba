import { StyleSheet, View } from 'react-native';
import { Card, spacing, Typography } from '../../../design-system';

/** A titled panel. `accessory` sits at the title's trailing edge and wraps beneath it. */
export function ChartCard({ title, accessory, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" variant="titleSmallBold">
          {title}
        </Typography>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[8] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[12],
  },
});

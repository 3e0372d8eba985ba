import { StyleSheet, View } from 'react-native';
import { BulletList, Card, Icon, spacing, Typography } from '../../../../design-system';

export function Highlights({ items }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="creation" size={18} tone="violet" />
        <Typography role="heading" variant="titleSmallBold">
          Highlights
        </Typography>
      </View>
      <BulletList items={items} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing[12] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
});

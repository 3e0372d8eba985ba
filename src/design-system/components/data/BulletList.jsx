import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/geometry';
import { Typography } from '../structure/Typography';

/** @param {{items: string[]}} props */
export function BulletList({ items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Typography aria-hidden variant="titleSmallBold" tone="violet">
            •
          </Typography>
          <Typography style={styles.text}>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  item: { flexDirection: 'row', gap: 10, paddingStart: spacing[4] },
  text: { flex: 1, fontSize: 14 },
});

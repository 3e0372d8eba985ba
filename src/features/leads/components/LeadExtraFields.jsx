import { StyleSheet, View } from 'react-native';
import { ListCard, PANEL_PADDING, SectionTitle, Typography } from '../../../design-system';

/** The fields of a form or file beyond name, phone and email. */
export function LeadExtraFields({ fields }) {
  const entries = Object.entries(fields).filter(([, value]) => value !== '');
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="More details" />
      <ListCard>
        {entries.map(([label, value]) => (
          <View key={label} accessible style={styles.field}>
            <Typography variant="caption" color="textTertiary">
              {label}
            </Typography>
            <Typography selectable>{value}</Typography>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PANEL_PADDING, paddingVertical: 10 },
});

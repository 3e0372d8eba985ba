import { StyleSheet, View } from 'react-native';
import {
  joinLabelParts,
  PANEL_PADDING,
  PressableRow,
  spacing,
  StatusBadge,
  Typography,
  useIsLargeText,
} from '../../../design-system';

/**
 * A row with a one-line title, a badge, and a note that may wrap.
 *
 * @param {object} props
 * @param {{ label: string, tone: string }} [props.badge]
 * @param {{ text: string, tone?: string }} [props.note]
 */
export function DetailRow({ leading, title, subtitle, badge, note, trailing, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const renderBadge = (style) =>
    badge && <StatusBadge label={badge.label} tone={badge.tone} style={style} />;

  return (
    <PressableRow
      accessible
      aria-label={joinLabelParts(title, subtitle, badge?.label, note?.text)}
      style={styles.row}
      {...rowProps}
    >
      {leading}
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <Typography variant="titleSmall" numberOfLines={1}>
              {title}
            </Typography>
            <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Typography>
          </View>
          {!isLargeText && renderBadge(styles.badge)}
          {trailing}
        </View>
        {isLargeText && renderBadge(styles.stackedBadge)}
        {note && (
          <Typography variant="bodySmall" color="textSecondary" tone={note.tone}>
            {note.text}
          </Typography>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing[12],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: spacing[4] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  text: { flex: 1 },
  badge: { maxWidth: '50%' },
  stackedBadge: { alignSelf: 'flex-start' },
});

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../tokens/geometry';
import { fontFamilies } from '../../tokens/typography';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

const AVATAR_TONES = ['violet', 'blue', 'teal', 'amber', 'green'];

/** Returns the first letters of the first and last words; empty for a name without letters. */
export function getInitials(name) {
  const firstLetters = name
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/u)?.[0])
    .filter(Boolean);
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join('').toUpperCase();
}

function getToneForName(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codePointSum % AVATAR_TONES.length];
}

/** Initials in a circle, or a person icon when `name` has no letters. Screen readers skip it. */
export function Avatar({ name, size = 44, tone, style }) {
  const { tones } = useTheme();
  const initials = getInitials(name ?? '');
  const avatarTone = tone ?? (initials ? getToneForName(name) : 'grey');

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tones[avatarTone].container },
        style,
      ]}
    >
      {initials ? (
        <Typography
          tone={avatarTone}
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.36, lineHeight: size * 0.48 }]}
        >
          {initials}
        </Typography>
      ) : (
        <Icon name="account-outline" size={size / 2} tone={avatarTone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initials: { fontFamily: fontFamilies.bold },
});

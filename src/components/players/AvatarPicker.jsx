import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Artwork';
import Icon from '@/components/common/Icon';
import PressableSurface from '@/components/common/PressableSurface';
import { AVATAR_IDS } from '@/domain/players';
import { colors, radii, spacing } from '@/theme/tokens';

function AvatarPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Picture" style={styles.grid}>
      {AVATAR_IDS.map((avatarId) => (
        <PressableSurface
          key={avatarId}
          role="radio"
          variant={avatarId === value ? 'selected' : 'secondary'}
          aria-label={avatarId}
          aria-checked={avatarId === value}
          onPress={() => onChange(avatarId)}
          style={styles.option}
        >
          <Avatar avatarId={avatarId} size={56} />
          {avatarId === value && (
            <View style={styles.badge}>
              <Icon name="check" size={16} color={colors.inverseText} />
            </View>
          )}
        </PressableSurface>
      ))}
    </View>
  );
}

export default memo(AvatarPicker);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.small,
  },
  option: { width: '23%', alignItems: 'center', paddingVertical: 6 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.selection,
  },
});

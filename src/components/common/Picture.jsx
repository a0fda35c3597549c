import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getPicture } from '@/content/pictures';
import { getSpokenText } from '@/domain/spokenText';
import { useDialogStore } from '@/hooks/useAppContext';
import { colors, radii } from '@/theme/tokens';
import PressableSurface from './PressableSurface';

/** A content picture at the width of its container. Tapping it enlarges it. */
function Picture({ pictureId }) {
  const showDialog = useDialogStore((state) => state.showDialog);
  const { source, type, width, height, altText } = getPicture(pictureId);
  return (
    <PressableSurface
      variant="plain"
      aria-label={getSpokenText(altText)}
      accessibilityHint="Makes the picture bigger"
      testID="picture"
      onPress={() => showDialog({ pictureId })}
      style={type !== 'illustration' && styles.figureMat}
    >
      <Image
        source={source}
        contentFit="contain"
        style={[
          styles.image,
          type === 'illustration' && styles.illustration,
          { aspectRatio: width / height },
        ]}
      />
    </PressableSurface>
  );
}

export default memo(Picture);

const styles = StyleSheet.create({
  // Figures are drawn on white. The mat rounds that on a tinted card without narrowing the figure.
  figureMat: {
    marginHorizontal: -6,
    padding: 6,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  image: { width: '100%' },
  illustration: { borderRadius: radii.large },
});

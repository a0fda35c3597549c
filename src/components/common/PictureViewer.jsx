import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { getPicture } from '@/content/pictures';
import { getSpokenText } from '@/domain/spokenText';
import { colors, radii, spacing } from '@/theme/tokens';
import Button from './Button';
import WrappingRow from './WrappingRow';
import Screen from './Screen';

const ZOOM_FACTOR = 2;

/** Shows a picture at the window's width, or at twice that with scrolling. */
export default function PictureViewer({ pictureId, onClose }) {
  const [isZoomed, setZoomed] = useState(false);
  const { source, width, height, altText } = getPicture(pictureId);
  const fittedWidth = useWindowDimensions().width - 2 * spacing.tiny;
  const imageStyle = {
    width: fittedWidth * (isZoomed ? ZOOM_FACTOR : 1),
    aspectRatio: width / height,
  };

  const footer = (
    <WrappingRow>
      <Button
        variant="secondary"
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={isZoomed ? 'Smaller' : 'Bigger'}
        onPress={() => setZoomed(!isZoomed)}
      />
      <Button label="Close" onPress={onClose} />
    </WrappingRow>
  );

  return (
    <Screen isWide isScrollable={false} footer={footer}>
      <ScrollView style={styles.viewport} contentContainerStyle={styles.verticalContent}>
        <ScrollView horizontal contentContainerStyle={styles.horizontalContent}>
          <Image
            accessible
            accessibilityLabel={getSpokenText(altText)}
            source={source}
            style={imageStyle}
          />
        </ScrollView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: {
    marginHorizontal: -spacing.large,
    borderRadius: radii.large,
    backgroundColor: colors.card,
  },
  verticalContent: { flexGrow: 1 },
  horizontalContent: { alignItems: 'center', padding: spacing.tiny },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme/tokens';

/** Fills a row. It is decorative: text beside it states `percentage`, from 0 to 100. */
export default function ProgressBar({
  percentage,
  color = colors.success,
  trackColor = colors.layer4,
  height = 12,
}) {
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: trackColor }]}>
      {percentage > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percentage}%`, minWidth: height, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});

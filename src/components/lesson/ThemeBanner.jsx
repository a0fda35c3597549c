import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { ThemePicture } from '@/components/common/Artwork';
import Card from '@/components/common/Card';
import ProgressBar from '@/components/common/ProgressBar';
import Row from '@/components/common/Row';
import { library } from '@/content/library';
import { getMasteryPercentage, getStarTotal } from '@/domain/progress';
import { MAX_STAR_COUNT } from '@/domain/quizStars';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, spacing, themeColors } from '@/theme/tokens';

export default function ThemeBanner({ themeId, player }) {
  const { isNarrow } = useDisplay();
  const { main, tint, edge } = themeColors[themeId];
  const chapters = library.getThemeChapters(themeId);
  const percentage = getMasteryPercentage(player, chapters);

  return (
    <Card style={[styles.banner, { backgroundColor: tint, borderColor: edge }]}>
      {!isNarrow && <ThemePicture themeId={themeId} size={72} />}
      <View style={styles.details}>
        <AppText variant="label">{`${percentage}% mastered`}</AppText>
        <Row>
          <ProgressBar percentage={percentage} color={main} trackColor={colors.card} />
        </Row>
        <AppText variant="caption" color={colors.mutedText}>
          {`${getStarTotal(player, chapters)} of ${chapters.length * MAX_STAR_COUNT} stars`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.tiny },
});

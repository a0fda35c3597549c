import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import { library } from '@/content/library';
import { getMasteryPercentage } from '@/domain/progress';
import { useDisplay } from '@/hooks/useDisplay';
import { colors, themeColors } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

const CHART_HEIGHT = 200;

function renderBar({ bar, radius }) {
  const { x, y, width, height, raw } = bar;
  return <Rect x={x} y={y} width={width} height={height} rx={radius} fill={raw.color} />;
}

export default function MasteryChart({ player }) {
  const { textScale } = useDisplay();
  const [width, setWidth] = useState(0);
  // Theme titles are too long for an axis, so bars are numbered and the list below is their key.
  const bars = library.themes.map((theme, index) => ({
    number: String(index + 1),
    title: theme.title,
    color: themeColors[theme.id].main,
    percentage: getMasteryPercentage(player, library.getThemeChapters(theme.id)),
  }));
  const chartTheme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.outline,
    text: colors.text,
    mutedText: colors.mutedText,
    // SVG text ignores the operating system's font scale.
    typography: {
      fontFamily: textVariants.tag.family,
      axisLabelSize: textVariants.tag.fontSize * textScale,
    },
  };

  return (
    <Card>
      <View
        testID="mastery-chart"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            xKey="number"
            yKey="percentage"
            yDomain={[0, 100]}
            yTickCount={3}
            width={width}
            height={CHART_HEIGHT}
            theme={chartTheme}
            labelStrategy="show"
            formatYLabel={(percentage) => `${percentage}%`}
            renderBar={renderBar}
            accessibilityLabel="Bar chart of mastery by theme. The figures follow."
          />
        )}
      </View>
      {bars.map(({ number, title, color, percentage }) => (
        <Row key={number} accessible aria-label={`${title}: ${percentage}%`} isSpread>
          <AppText variant="smallLabel" color={color}>{`${number}. ${title}`}</AppText>
          <AppText variant="smallLabel">{`${percentage}%`}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});

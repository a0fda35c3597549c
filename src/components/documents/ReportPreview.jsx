import { View } from 'react-native';
import AppText from '@/components/common/AppText';
import MathText from '@/components/common/MathText';
import Overline from '@/components/common/Overline';
import ExpandableCard from '@/components/common/ExpandableCard';
import ProgressBar from '@/components/common/ProgressBar';
import Row from '@/components/common/Row';
import { describeAccuracy, describeNoNeeds, NO_STRENGTHS_TEXT } from '@/domain/documents/report';
import { formatCount } from '@/domain/numberFormat';
import { colors, themeColors } from '@/theme/tokens';

function ThemeBars({ themes }) {
  return themes.map(({ id, title, totals: { percentage } }) => (
    <View key={id} accessible aria-label={`${title}: ${percentage}%`}>
      <AppText variant="caption">{title}</AppText>
      <Row>
        <ProgressBar percentage={percentage} color={themeColors[id].main} />
        <AppText variant="smallLabel">{`${percentage}%`}</AppText>
      </Row>
    </View>
  ));
}

/** The main points of one child's report. */
export default function ReportPreview({ report, isInitiallyExpanded }) {
  const { player, totals, themes, strongChapters, activeNeeds } = report;
  const summary = `${totals.percentage}% mastered · ${formatCount(activeNeeds.length, 'need')}`;
  const strengthLines = strongChapters.map(
    (chapter) => `${chapter.title} (${describeAccuracy(chapter.totals)})`,
  );
  const needLines = activeNeeds.map((need) => need.title);
  const header = (
    <>
      <AppText variant="label">{player.name}</AppText>
      <AppText variant="caption" color={colors.mutedText}>
        {summary}
      </AppText>
    </>
  );

  return (
    <ExpandableCard
      label={`${player.name}: ${summary}`}
      header={header}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <Overline text="Mastery by theme" />
      <ThemeBars themes={themes} />
      <Overline text="Strengths" color={colors.success} />
      <MathText variant="caption" text={strengthLines.join('\n') || NO_STRENGTHS_TEXT} />
      <Overline text="Needs" color={colors.primary} />
      <MathText variant="caption" text={needLines.join('\n') || describeNoNeeds(player)} />
    </ExpandableCard>
  );
}

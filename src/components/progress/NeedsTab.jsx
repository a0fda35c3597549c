import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import EmptyState from '@/components/common/EmptyState';
import Icon from '@/components/common/Icon';
import Overline from '@/components/common/Overline';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import { library } from '@/content/library';
import { formatDate } from '@/domain/dateFormat';
import { getNeeds } from '@/domain/needs';
import { getUnexplainedWeakChapters, hasEnoughEvidence } from '@/domain/weakChapters';
import { colors } from '@/theme/tokens';
import ChapterAccuracyCard from './ChapterAccuracyCard';
import NeedCard from './NeedCard';

function NoNeeds({ player }) {
  if (hasEnoughEvidence(player)) {
    return (
      <EmptyState
        mood="cheering"
        title="No needs right now"
        message={`${player.name}’s recent answers show no repeated mistake.`}
      />
    );
  }
  return (
    <EmptyState
      title="Not enough answers yet"
      message={`After about two quizzes, this page shows any mistake that ${player.name} keeps making, and what to do about it.`}
    />
  );
}

function ResolvedNeedCard({ need }) {
  return (
    <Card tone="success">
      <Row>
        <Icon name="check-circle" color={colors.success} />
        <View style={styles.texts}>
          <Overline text={`Fixed on ${formatDate(need.updatedAt)}`} color={colors.success} />
          <AppText variant="label">{library.getMisconception(need.misconceptionId).title}</AppText>
        </View>
      </Row>
    </Card>
  );
}

export default function NeedsTab({ player }) {
  const activeNeeds = getNeeds(player, 'active', library);
  const resolvedNeeds = getNeeds(player, 'resolved', library);
  const weakChapters = getUnexplainedWeakChapters(player, library);

  return (
    <>
      {activeNeeds.length + weakChapters.length === 0 && <NoNeeds player={player} />}
      {activeNeeds.map((need, index) => (
        <NeedCard
          key={need.misconceptionId}
          player={player}
          need={need}
          isInitiallyExpanded={index === 0}
        />
      ))}
      {weakChapters.length > 0 && (
        <Section title="Often missed, with no single cause">
          {weakChapters.map(({ chapter, weakPrerequisite }) => (
            <ChapterAccuracyCard
              key={chapter.id}
              player={player}
              chapter={chapter}
              note={
                weakPrerequisite &&
                `It builds on “${weakPrerequisite.title}”, which is often missed too. Start there.`
              }
            />
          ))}
        </Section>
      )}
      {resolvedNeeds.length > 0 && (
        <Section title="Fixed">
          {resolvedNeeds.map((need) => (
            <ResolvedNeedCard key={need.misconceptionId} need={need} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

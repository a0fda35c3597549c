import { useNavigation } from '@react-navigation/native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import WrappingRow from '@/components/common/WrappingRow';
import { library } from '@/content/library';
import { getNeedGroups } from '@/domain/classProgress';
import { useEntitlements } from '@/hooks/useAppContext';
import ClassTable from './ClassTable';
import NeedGroupCard from './NeedGroupCard';

export default function ClassTab({ players, onSelectPlayer }) {
  const navigation = useNavigation();
  const groups = getNeedGroups(players, { library, entitlements: useEntitlements() });
  const playerIds = players.map((player) => player.id);

  return (
    <>
      <WrappingRow>
        <Button
          isSmall
          label="Assign a chapter"
          onPress={() => navigation.navigate('AssignChapter', { playerIds })}
        />
        <Button
          variant="secondary"
          isSmall
          label="Add several players"
          onPress={() => navigation.navigate('AddSeveralPlayers')}
        />
      </WrappingRow>
      <Section title="Class mastery by theme">
        <ClassTable players={players} onSelectPlayer={onSelectPlayer} />
      </Section>
      <Section title="Small groups">
        {groups.length === 0 && (
          <Card tone="warm">
            <AppText variant="caption">
              No groups right now. When two or more children keep making the same mistake, they
              appear here with an activity to do together.
            </AppText>
          </Card>
        )}
        {groups.map((group, index) => (
          <NeedGroupCard
            key={group.misconception.id}
            group={group}
            allPlayers={players}
            isInitiallyExpanded={index === 0}
          />
        ))}
      </Section>
    </>
  );
}

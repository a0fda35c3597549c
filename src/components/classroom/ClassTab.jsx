import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import Button from '@/components/common/Button';
import Section from '@/components/common/Section';
import WrappingRow from '@/components/common/WrappingRow';
import ClassTable from './ClassTable';
import NeedGroupList from './NeedGroupList';

const INITIAL_ROW_COUNT = 12;

export default function ClassTab({ players, onSelectPlayer }) {
  const navigation = useNavigation();
  // The first render fills a phone's screen, and the rest follows in a background render.
  const isInitialRender = useDeferredValue(false, true);
  const shownPlayers = isInitialRender ? players.slice(0, INITIAL_ROW_COUNT) : players;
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
        <Button
          variant="secondary"
          isSmall
          label="Reports and gradebook"
          onPress={() => navigation.navigate('Report')}
        />
      </WrappingRow>
      <Section title="Class mastery by theme">
        <ClassTable players={shownPlayers} onSelectPlayer={onSelectPlayer} />
      </Section>
      {!isInitialRender && <NeedGroupList players={players} />}
    </>
  );
}

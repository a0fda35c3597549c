import { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import { library } from '@/content/library';
import { getNeedGroups } from '@/domain/classProgress';
import { useEntitlements } from '@/hooks/useAppContext';
import NeedGroupCard from './NeedGroupCard';

const INITIAL_GROUP_COUNT = 5;

export default function NeedGroupList({ players }) {
  const groups = getNeedGroups(players, { library, entitlements: useEntitlements() });
  const [areAllShown, setAllShown] = useState(false);
  const shownGroups = areAllShown ? groups : groups.slice(0, INITIAL_GROUP_COUNT);

  return (
    <Section title="Small groups">
      {groups.length === 0 && (
        <Card tone="warm">
          <AppText variant="caption">
            No groups right now. When two or more children keep making the same mistake, they appear
            here with an activity to do together.
          </AppText>
        </Card>
      )}
      {shownGroups.map((group, index) => (
        <NeedGroupCard
          key={group.misconception.id}
          group={group}
          allPlayers={players}
          isInitiallyExpanded={index === 0}
        />
      ))}
      {shownGroups.length < groups.length && (
        <Button
          variant="tonal"
          isSmall
          label={`Show all ${groups.length} groups`}
          onPress={() => setAllShown(true)}
        />
      )}
    </Section>
  );
}

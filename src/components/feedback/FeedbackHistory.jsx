import { memo } from 'react';
import Button from '@/components/common/Button';
import Section from '@/components/common/Section';
import StatusMessage from '@/components/common/StatusMessage';
import { useFeedbackStore } from '@/hooks/useAppContext';
import FeedbackItemCard from './FeedbackItemCard';

function FeedbackHistory() {
  const { items, sendingIds, hasLoadFailed, sendQueuedItems } = useFeedbackStore((state) => state);
  if (items.length === 0 && !hasLoadFailed) return null;

  return (
    <Section title="Your messages">
      {hasLoadFailed && (
        <>
          <StatusMessage message="Your earlier messages did not open." />
          <Button variant="tonal" isSmall label="Try again" onPress={sendQueuedItems} />
        </>
      )}
      {items.toReversed().map((item) => (
        <FeedbackItemCard key={item.id} item={item} isSending={sendingIds.includes(item.id)} />
      ))}
    </Section>
  );
}

// The screen renders at every keystroke, and the list can hold a hundred cards.
export default memo(FeedbackHistory);

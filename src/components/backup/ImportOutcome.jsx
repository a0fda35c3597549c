import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import LiveRegion from '@/components/common/LiveRegion';
import Screen from '@/components/common/Screen';

export default function ImportOutcome({ isFinished, message, onDone }) {
  const title = isFinished ? 'Import finished' : 'The import stopped';
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <LiveRegion announcement={`${title}. ${message}`}>
        <EmptyState mood={isFinished ? 'cheering' : 'thinking'} title={title} message={message} />
      </LiveRegion>
    </Screen>
  );
}

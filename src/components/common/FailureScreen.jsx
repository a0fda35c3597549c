import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

export default function FailureScreen({ title, message, actionLabel, onAction }) {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState title={title} message={message} />
    </Screen>
  );
}

import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import RadioGroup from '@/components/common/RadioGroup';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import FeedbackHistory from '@/components/feedback/FeedbackHistory';
import MessageField from '@/components/feedback/MessageField';
import ReferenceCard from '@/components/feedback/ReferenceCard';
import SendConfirmation from '@/components/feedback/SendConfirmation';
import { FEEDBACK_CATEGORIES, getMessageError, getMessageLength } from '@/domain/feedbackPayload';
import { useFeedbackStore } from '@/hooks/useAppContext';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useScrollToField } from '@/hooks/useScrollToField';
import { colors } from '@/theme/tokens';

const CATEGORY_OPTIONS = Object.values(FEEDBACK_CATEGORIES).map((value) => ({
  value,
  label: value,
}));
const EMPTY_FORM = { category: FEEDBACK_CATEGORIES.suggestion, message: '', reference: null };
const MESSAGE_RULES = { validate: (message) => getMessageError(message) ?? true };

function getDefaultValues(reference) {
  if (!reference) return EMPTY_FORM;
  return { ...EMPTY_FORM, category: FEEDBACK_CATEGORIES.contentError, reference };
}

/** `route.params` is the optional reference: `{ chapterId, questionId }`. */
export default function FeedbackScreen({ navigation, route }) {
  const submitItem = useFeedbackStore((state) => state.submitItem);
  const [submittedItemId, setSubmittedItemId] = useState(null);
  const { runAction } = useExclusiveAction();
  const { scrollRef, scrollToField, recordFieldLayout } = useScrollToField();

  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: getDefaultValues(route.params),
  });
  const referenceField = useController({ control, name: 'reference' }).field;
  const categoryField = useController({ control, name: 'category' }).field;
  const messageField = useController({ control, name: 'message', rules: MESSAGE_RULES }).field;
  useConfirmDiscard(getMessageLength(messageField.value) > 0);

  async function submitFeedback({ category, message, reference }) {
    Keyboard.dismiss();
    const itemId = await submitItem({ category, message, ...reference });
    setSubmittedItemId(itemId);
    if (itemId) reset(EMPTY_FORM);
  }

  function revealError() {
    setSubmittedItemId(null);
    scrollToField();
  }

  const footer = (
    <>
      <SendConfirmation itemId={submittedItemId} />
      <Button label="Send" onPress={() => runAction(handleSubmit(submitFeedback, revealError))} />
    </>
  );

  return (
    <Screen title="Feedback" onBack={navigation.goBack} scrollRef={scrollRef} footer={footer}>
      {referenceField.value && (
        <ReferenceCard {...referenceField.value} onRemove={() => referenceField.onChange(null)} />
      )}
      <Section title="Category">
        <RadioGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={categoryField.value}
          onChange={categoryField.onChange}
        />
      </Section>
      <MessageField
        value={messageField.value}
        onChange={messageField.onChange}
        onFocus={() => setSubmittedItemId(null)}
        errorMessage={formState.errors.message?.message}
        onLayout={recordFieldLayout}
      />
      <AppText variant="caption" color={colors.mutedText}>
        Your message goes to the app’s author. The app adds nothing about a player. Please leave out
        names.
      </AppText>
      <FeedbackHistory />
    </Screen>
  );
}

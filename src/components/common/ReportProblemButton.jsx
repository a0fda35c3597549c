import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';
import Button from './Button';

/** Opens Feedback, through the gate, with a reference to a lesson or a question. */
export default function ReportProblemButton({ chapterId, questionId = null }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      isSmall
      icon="outlined-flag"
      label="Report a problem"
      color={colors.mutedText}
      onPress={() => navigation.navigate('Feedback', { chapterId, questionId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});

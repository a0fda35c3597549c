import AppText from '@/components/common/AppText';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import { FEEDBACK_RETENTION_DAYS } from '@/domain/feedbackPayload';

const POLICY_SECTIONS = [
  {
    title: 'What is stored',
    text: 'Each player’s name, picture, answers, stars and assignments are stored on this device, along with your settings, purchases, feedback messages and adult PIN. There are no accounts. Deleting a player removes all of that player’s data.',
  },
  {
    title: 'What is sent',
    text: `The app sends only the feedback that a grown-up writes: its category and message, the chapter or question that it is about, the app’s version, the time, and a random id for that message. It says nothing about a player. Our server does not record your internet address, and deletes each message after ${FEEDBACK_RETENTION_DAYS} days.`,
  },
  {
    title: 'What you can share',
    text: 'Share progress hands a name, chapter, score and stars to the app that you pick. Reports, gradebooks and backups hold names and progress. They leave the device only when a grown-up prints or shares them.',
  },
  {
    title: 'Device backups',
    text: 'If this device is backed up to iCloud or Google, that backup includes the app’s data. You can change this in the device’s settings.',
  },
  {
    title: 'Speech, purchases and ads',
    text: 'Lessons and questions are read by this device’s speech engine. Purchases are handled by the app store. An ad can appear only on the results of a quiz, and the app gives it nothing about a player. There are no analytics and no tracking.',
  },
];

export default function PrivacyScreen({ navigation }) {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {POLICY_SECTIONS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText>{text}</AppText>
        </Section>
      ))}
    </Screen>
  );
}

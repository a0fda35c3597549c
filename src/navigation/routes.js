// Each route's screen is evaluated when it is first opened.

/** Open to anyone, before a player is picked. */
export const OPEN_ROUTES = {
  PlayerPicker: () => require('@/screens/PlayerPickerScreen').default,
  AddPlayer: () => require('@/screens/AddPlayerScreen').default,
};

/** Shown for the active player. */
export const PLAYER_ROUTES = {
  HomeDrawer: () => require('./HomeDrawer').default,
  ChapterList: () => require('@/screens/ChapterListScreen').default,
  Chapter: () => require('@/screens/ChapterScreen').default,
  Quiz: () => require('@/screens/QuizScreen').default,
  Results: () => require('@/screens/ResultsScreen').default,
  Answers: () => require('@/screens/AnswersScreen').default,
  Calculator: () => require('@/screens/CalculatorScreen').default,
  Blackboard: () => require('@/screens/BlackboardScreen').default,
};

/** Behind the parental gate. Listing a route here is all that it takes to guard it. */
export const ADULT_ROUTES = {
  EditPlayer: () => require('@/screens/EditPlayerScreen').default,
  Progress: () => require('@/screens/ProgressScreen').default,
  AssignChapter: () => require('@/screens/AssignChapterScreen').default,
  LatestQuiz: () => require('@/screens/LatestQuizScreen').default,
  Worksheet: () => require('@/screens/WorksheetScreen').default,
  Report: () => require('@/screens/ReportScreen').default,
  Settings: () => require('@/screens/SettingsScreen').default,
  AddSeveralPlayers: () => require('@/screens/AddSeveralPlayersScreen').default,
  AdultPin: () => require('@/screens/AdultPinScreen').default,
  Backup: () => require('@/screens/BackupScreen').default,
  Privacy: () => require('@/screens/PrivacyScreen').default,
  Feedback: () => require('@/screens/FeedbackScreen').default,
  Store: () => require('@/screens/StoreScreen').default,
};

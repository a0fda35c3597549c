import Tabs from '@/components/common/Tabs';
import { library } from '@/content/library';

/** Gives "Numbers" for "Numbers and Operations". */
export function getShortThemeTitle(theme) {
  return theme.title.split(' ')[0];
}

export default function ThemeTabs({ selectedTheme, onSelect }) {
  const labels = library.themes.map(getShortThemeTitle);
  return (
    <Tabs
      labels={labels}
      selectedLabel={getShortThemeTitle(selectedTheme)}
      onSelect={(label) => onSelect(library.themes[labels.indexOf(label)])}
    />
  );
}

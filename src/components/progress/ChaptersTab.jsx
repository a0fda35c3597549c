import { useState } from 'react';
import Section from '@/components/common/Section';
import { library } from '@/content/library';
import ChapterTableRow from './ChapterTableRow';
import ThemeTabs from './ThemeTabs';

export default function ChaptersTab({ player }) {
  const [theme, setTheme] = useState(library.themes[0]);
  return (
    <Section title="Chapters by theme">
      <ThemeTabs selectedTheme={theme} onSelect={setTheme} />
      {library.getThemeChapters(theme.id).map((chapter) => (
        <ChapterTableRow key={chapter.id} player={player} chapter={chapter} />
      ))}
    </Section>
  );
}

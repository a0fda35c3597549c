import Overline from '@/components/common/Overline';
import { library } from '@/content/library';
import { themeColors } from '@/theme/tokens';

export default function ChapterOverline({ chapter: { themeId, standardCode } }) {
  return (
    <Overline
      text={library.getTheme(themeId).title}
      code={standardCode}
      color={themeColors[themeId].main}
    />
  );
}

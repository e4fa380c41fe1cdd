import { useTranslation } from 'react-i18next';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';

const NO_BREAK_SPACE = '\u00A0';

/** What an export or a backup holds. `children` are further rows. */
export default function ContentsCard({ title, contents, children }) {
  const { t } = useTranslation();
  const counts = Object.entries(contents.counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`backup.counts.${name}`, { count }).replace(' ', NO_BREAK_SPACE));

  return (
    <ListSection title={title}>
      <RowContent
        icon="book-outline"
        title={contents.childNames.join(', ')}
        subtitle={[t('format.memories', { count: contents.memoryCount }), ...counts].join(', ')}
      />
      {children}
    </ListSection>
  );
}

import { useTranslation } from 'react-i18next';
import { useChooseCoverTitle } from '../../hooks/useYearbooks.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';

export default function OtherTitlesCard({ yearbook: { record, cover } }) {
  const { t } = useTranslation();
  const mutation = useChooseCoverTitle();

  return (
    <Card isPadded>
      <AppText variant="small">{t('yearbook.otherTitles')}</AppText>
      {[cover.title, ...cover.otherTitles].map((title, index) => (
        <Button
          key={title}
          variant="secondary"
          isCompact
          label={t(index === 0 ? 'yearbook.keepTitle' : 'yearbook.useTitle', { title })}
          onPress={() => mutation.mutate({ baseRecord: record, title })}
        />
      ))}
    </Card>
  );
}

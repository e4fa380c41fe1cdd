import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMemoryLabel } from '../../utils/formatters.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import Notice from '../common/status/Notice.js';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 50;

/** Names the memories and children in `records`, whose files are missing. */
export default function MissingMediaCard({ records, message, action }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (records.length === 0) return null;

  return (
    <Card isPadded>
      <Notice icon="cloud-offline-outline" color="warning" message={message} action={action} />
      {records.slice(0, rowCount).map((record) => (
        <View key={record.id} accessible>
          <AppText variant="small" weight="semiBold" numberOfLines={1}>
            {record.kind ? getMemoryLabel(t, record) : record.name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {record.kind ? t('format.date', { date: record.date }) : t('backup.avatar')}
          </AppText>
        </View>
      ))}
      {records.length > rowCount && (
        <Button
          variant="text"
          label={t('backup.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
}

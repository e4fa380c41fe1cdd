import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import ListRow from '../common/lists/ListRow.js';
import PickedThumbnail from './PickedThumbnail.js';

export default function UndatedPhotoCard({ child, photo, onChooseDate }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<PickedThumbnail asset={photo.asset} style={styles.thumbnail} />}
        title={t('common.chooseDate')}
        subtitle={explainMissingDate(t, photo, child)}
        onPress={() => onChooseDate([photo])}
      />
    </Card>
  );
}

function explainMissingDate(t, { asset, captureDate: date }, { name, birthDate }) {
  if (date === null) return t('photoImport.noCaptureDate', { context: asset.type });
  return t(date < birthDate ? 'photoImport.captureBeforeBirth' : 'photoImport.captureInFuture', {
    date,
    name,
  });
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  // Aligns the photo with those of EntryCard, whose padding is smaller than a row's.
  thumbnail: { marginLeft: -SPACING.xs },
});

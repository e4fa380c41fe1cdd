import { MAX_CACHE_BYTES, MIN_FREE_BYTES } from '@minnebo/domain/media/storageLimits.js';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../utils/formatSize.js';
import AppText from '../common/AppText.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';

export default function DeviceUsageSection({ usage }) {
  const { t } = useTranslation();
  const { ownBytes, thumbnailBytes, cachedBytes, availableBytes } = usage;
  const isLow = availableBytes <= MIN_FREE_BYTES;

  return (
    <ListSection title={t('storage.phone')}>
      <SizeRow
        icon="images-outline"
        title={t('storage.originals')}
        subtitle={t('storage.originalsHint')}
        bytes={ownBytes}
      />
      <SizeRow
        icon="grid-outline"
        title={t('storage.thumbnails')}
        subtitle={t('storage.thumbnailsHint')}
        bytes={thumbnailBytes}
      />
      {cachedBytes > 0 && (
        <SizeRow
          icon="people-outline"
          title={t('storage.cache')}
          subtitle={t('storage.cacheHint', { size: formatSize(t, MAX_CACHE_BYTES) })}
          bytes={cachedBytes}
        />
      )}
      <SizeRow
        icon="phone-portrait-outline"
        color={isLow ? 'warning' : 'accent'}
        title={t('storage.available')}
        subtitle={isLow && t('storage.lowSpaceHint', { size: formatSize(t, MIN_FREE_BYTES) })}
        bytes={availableBytes}
      />
    </ListSection>
  );
}

function SizeRow({ bytes, ...content }) {
  const { t } = useTranslation();
  return (
    <RowContent {...content}>
      <AppText color="textMuted" maxSize="control">
        {formatSize(t, bytes)}
      </AppText>
    </RowContent>
  );
}

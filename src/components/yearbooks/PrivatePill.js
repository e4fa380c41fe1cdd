import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPrivateBadge } from '../../utils/formatters.js';
import StatusPill from '../common/status/StatusPill.js';

export default function PrivatePill() {
  const { t } = useTranslation();
  // StatusPill aligns itself to the start, so the wrapper lets the parent decide the alignment.
  return (
    <View>
      <StatusPill {...getPrivateBadge(t)} />
    </View>
  );
}

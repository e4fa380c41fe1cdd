import { useTranslation } from 'react-i18next';
import { useDiscardRefusedHidings } from '../../hooks/family/useHidings.js';
import { formatMemoryNames } from '../../utils/syncFormatters.js';
import Notice from '../common/status/Notice.js';

export default function RefusedHidingsNotice({ child, hidings }) {
  const { t } = useTranslation();
  const discardMutation = useDiscardRefusedHidings();

  return (
    <Notice
      icon="eye-outline"
      color="warning"
      message={describeRefusals(t, child, hidings)}
      action={{ label: t('hiding.acknowledge'), onPress: () => discardMutation.mutate(child.id) }}
    />
  );
}

/** Only a memory whose shared version the device knows can be named. */
function describeRefusals(t, child, hidings) {
  const count = hidings.length;
  const memories = hidings.map(({ type, sharedData }) => type === 'memory' && sharedData);
  if (!memories.every(Boolean)) return t('hiding.refusedItems', { count });
  const context = child.canManage ? 'owner' : undefined;
  return t('hiding.refused', { context, count, names: formatMemoryNames(t, memories) });
}

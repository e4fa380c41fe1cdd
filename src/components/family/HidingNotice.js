import { useTranslation } from 'react-i18next';
import { useHidingState } from '../../hooks/family/useHidings.js';
import Notice from '../common/status/Notice.js';

/** Says why the family can still see a memory or a recap that is hidden on this device. */
export default function HidingNotice({ record }) {
  const { t } = useTranslation();
  const hidingState = useHidingState(record);
  if (!hidingState) return null;
  return (
    <Notice icon="eye-outline" color="warning" message={t(`hiding.explanations.${hidingState}`)} />
  );
}

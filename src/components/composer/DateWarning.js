import { useTranslation } from 'react-i18next';
import FooterWarning from '../common/status/FooterWarning.js';

/** Explains a date that cannot be saved, or a capture date that was not used. */
export default function DateWarning({ child: { name, birthDate }, siblings, editor }) {
  const { t } = useTranslation();
  const { isNew, memory, rejectedCaptureDate } = editor.draft;
  // A change of child can put the chosen date before the birth.
  const error =
    isNew && memory.date < birthDate
      ? t('errors.date_before_birth', { birthDate })
      : editor.saveMutation.getFieldError('date');

  if (error) return <FooterWarning color="danger" message={error} />;
  const siblingBornLater = isNew && siblings.find((sibling) => memory.date < sibling.birthDate);
  if (siblingBornLater) {
    const message = t('errors.date_before_birth_sibling', { replace: siblingBornLater });
    return <FooterWarning color="danger" message={message} />;
  }
  if (!rejectedCaptureDate) return null;
  const messageKey =
    rejectedCaptureDate < birthDate ? 'composer.captureBeforeBirth' : 'composer.captureInFuture';
  return <FooterWarning message={t(messageKey, { date: rejectedCaptureDate, name })} />;
}

import { REPORT_REASONS } from '@minnebo/domain/requestSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import { useLatestReport, useSubmitReport } from '../../hooks/useReports.js';
import { showSnackbar } from '../../store/snackbar.js';
import AppText from '../common/AppText.js';
import TextCard from '../common/cards/TextCard.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import RadioField from '../common/forms/RadioField.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';

/** Reports the memory or, with `commentId`, one of its comments. `label` is the heading that identifies it. */
export default function ReportForm({ memoryId, commentId, label, hasThumbnail = false }) {
  const { t } = useTranslation();
  const account = useAccount();
  const latestReport = useLatestReport(memoryId, commentId);
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const { closeForm } = useDiscardGuard(note.trim() !== '');
  const submitMutation = useSubmitReport({
    onSuccess({ isSent }) {
      showSnackbar(t(isSent ? 'report.sent' : 'report.queued'));
    },
  });

  const textOptions = { context: commentId && 'comment' };
  const disclosure = [
    t(hasThumbnail ? 'report.contentWithImage' : 'report.content', textOptions),
    account ? t('report.withEmail', { email: account.email }) : t('report.withoutEmail'),
  ].join(' ');

  function submitForm() {
    submitMutation.mutate({ memoryId, commentId, reason, note }, { onSuccess: closeForm });
  }

  return (
    <FormScreen
      title={t('report.title', textOptions)}
      footer={
        <Button
          label={t('report.submit')}
          isLoading={submitMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading" numberOfLines={2}>
        {label}
      </AppText>
      {latestReport && submitMutation.isIdle && (
        <Notice
          message={t(latestReport.sentAt ? 'report.alreadySent' : 'report.alreadyQueued', {
            ...textOptions,
            sentAt: latestReport.sentAt,
          })}
        />
      )}
      <TextCard icon="paper-plane-outline" title={t('report.disclosureTitle')} text={disclosure} />
      <RadioField
        label={t('report.reason')}
        error={reason ? null : submitMutation.getFieldError('reason')}
        options={REPORT_REASONS.map((value) => ({ value, title: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        error={submitMutation.getFieldError('note')}
        value={note}
        onChangeText={setNote}
      />
    </FormScreen>
  );
}

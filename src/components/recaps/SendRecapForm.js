import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_ERROR_DIALOG } from '../../hooks/common/useServiceMutation.js';
import { useEmailRecap, useSendRecap } from '../../hooks/recaps/useRecaps.js';
import { showSnackbar } from '../../store/snackbar.js';
import { formatEmailFailure } from '../../utils/recapFormatters.js';
import Card from '../common/cards/Card.js';
import TextCard from '../common/cards/TextCard.js';
import Button from '../common/controls/Button.js';
import RowContent from '../common/lists/RowContent.js';
import SwitchRow from '../common/lists/SwitchRow.js';
import SheetError from './SheetError.js';

/** The send sheet's content. For a recap that is already sent, it offers only the email. */
export default function SendRecapForm({ child, recap, closeSheet }) {
  const { t } = useTranslation();
  const [isEmailOnly] = useState(Boolean(recap.sentAt));
  const [shouldEmail, setShouldEmail] = useState(isEmailOnly);

  // These callbacks are mutation options, so they also run after the user has closed the sheet.
  const emailMutation = useEmailRecap({
    onError: (error) => showSnackbar(formatEmailFailure(t, error)),
    async onSuccess(recipientCount) {
      await closeSheet();
      showSnackbar(t('recaps.emailed', { count: recipientCount }));
    },
  });
  const sendMutation = useSendRecap({
    ...NO_ERROR_DIALOG,
    onSuccess: () => (shouldEmail ? emailMutation.mutate(recap.id) : closeSheet()),
  });

  async function openInvite() {
    await closeSheet();
    router.navigate(`/invite?childId=${child.id}`);
  }

  if (!recap.hasFamily) {
    return (
      <>
        <TextCard
          icon="people-outline"
          title={t('recaps.noFamilyTitle')}
          text={t('recaps.noFamilyMessage', { name: child.name })}
        />
        <Button icon="person-add-outline" label={t('invite.title')} onPress={openInvite} />
      </>
    );
  }

  return (
    <>
      <Card>
        {isEmailOnly ? (
          <RowContent title={t('recaps.emailTitle')} subtitle={t('recaps.emailContents')} />
        ) : (
          <>
            <RowContent
              title={t('recaps.inAppTitle')}
              subtitle={t('recaps.inAppHint', { name: child.name })}
            />
            <SwitchRow
              title={t('recaps.emailSwitch')}
              subtitle={t('recaps.emailContents')}
              value={shouldEmail}
              onChange={setShouldEmail}
            />
          </>
        )}
      </Card>
      <SheetError error={sendMutation.error} />
      <SheetError
        error={emailMutation.error}
        introduction={formatEmailFailure(t, emailMutation.error)}
      />
      <Button
        icon="paper-plane-outline"
        label={t(isEmailOnly ? 'recaps.sendEmail' : 'recaps.send')}
        isLoading={sendMutation.isPending || emailMutation.isPending}
        onPress={() => sendMutation.mutate(recap.id)}
      />
    </>
  );
}

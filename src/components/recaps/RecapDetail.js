import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useModelStoryRefresh,
  useRecapMemories,
  useWithdrawRecap,
} from '../../hooks/recaps/useRecaps.js';
import { formatOwnerName } from '../../utils/memberFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import IconButton from '../common/controls/IconButton.js';
import CardList from '../common/lists/CardList.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import FooterBar from '../common/screens/FooterBar.js';
import Screen from '../common/screens/Screen.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';
import HidingNotice from '../family/HidingNotice.js';
import MemoryCard from '../memories/MemoryCard.js';
import RecapCollage from './RecapCollage.js';
import RecapHeading from './RecapHeading.js';
import RecapNotice from './RecapNotice.js';
import RecapSlideshow from './RecapSlideshow.js';
import RegenerationQuestion from './RegenerationQuestion.js';
import SendRecapForm from './SendRecapForm.js';

export default function RecapDetail({ child, recap }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const memoriesQuery = useRecapMemories(recap.id);
  const withdrawMutation = useWithdrawRecap();
  const [isSlideshowOpen, setIsSlideshowOpen] = useState(false);
  useModelStoryRefresh(recap);
  const canEdit = recap.canEdit && !recap.sentDuplicateId;
  const canSend = canEdit && recap.hasSharedMemories;
  const needsReview = recap.hiddenMemoryCount > 0 || (recap.isOutdated && recap.isStoryEdited);
  const sendSheetRef = useRef(null);
  const updateSheetRef = useRef(null);
  const openSendSheet = () => sendSheetRef.current.openSheet();
  const closeSendSheet = () => sendSheetRef.current?.closeSheet();
  const closeUpdateSheet = () => updateSheetRef.current?.closeSheet();

  function startReview() {
    if (recap.hiddenMemoryCount > 0 && recap.canRegenerate) updateSheetRef.current.openSheet();
    else router.navigate(`/recap/form?id=${recap.id}&intent=review`);
  }

  const header = (
    <>
      <RecapCollage items={recap.collageItems} isRounded />
      <RecapHeading child={child} recap={recap} role="heading" variant="title" />
      <Button
        variant="secondary"
        isCompact
        icon="play"
        label={t('recaps.slideshow.start')}
        style={styles.slideshowButton}
        onPress={() => setIsSlideshowOpen(true)}
      />
      <HidingNotice record={recap} />
      {recap.sentDuplicateId && (
        <Notice
          icon="people-outline"
          message={t('errors.already_shared')}
          action={{
            label: t('owners.openSentRecap'),
            onPress: () => router.replace(`/recap/${recap.sentDuplicateId}`),
          }}
        />
      )}
      {child.canManage && !recap.canEdit && (
        <Notice
          icon="people-outline"
          message={t('owners.recapSender', {
            memberName: formatOwnerName(t, child, recap.authorId),
          })}
        />
      )}
      {canEdit && <RecapNotice recap={recap} onUpdate={startReview} />}
      <Card isPadded>
        <AppText selectable>{recap.story}</AppText>
        {canEdit && (
          <Button
            variant="secondary"
            isCompact
            icon="create-outline"
            label={t('recaps.editStory')}
            onPress={() => router.navigate(`/recap/form?id=${recap.id}`)}
          />
        )}
      </Card>
      <AppText role="heading" variant="heading" style={styles.memoriesHeading}>
        {t('recaps.memoriesHeading')}
      </AppText>
    </>
  );

  return (
    <Screen title={t('recaps.detailTitle')}>
      <CardList
        items={memoriesQuery.data}
        renderCard={(memory) => <MemoryCard memory={memory} birthDate={child.birthDate} />}
        header={header}
        footer={<QueryView query={memoriesQuery}>{() => null}</QueryView>}
        bottomInset={canSend ? 0 : insets.bottom}
        onEndReached={memoriesQuery.loadNextPage}
      />
      {isSlideshowOpen && (
        <RecapSlideshow child={child} recap={recap} onClose={() => setIsSlideshowOpen(false)} />
      )}
      {canSend && (
        <>
          <FooterBar style={styles.footer}>
            {recap.sentAt && (
              <IconButton
                icon="eye-off-outline"
                size="regular"
                label={t('recaps.withdraw')}
                onPress={() => withdrawMutation.mutate(recap.id)}
              />
            )}
            <Button
              icon={recap.sentAt ? 'mail-outline' : 'paper-plane-outline'}
              label={t(recap.sentAt ? 'recaps.emailFamily' : 'recaps.sendToFamily')}
              style={styles.sendButton}
              onPress={needsReview ? startReview : openSendSheet}
            />
          </FooterBar>
          <BottomSheet ref={sendSheetRef} title={t('recaps.sendToFamily')}>
            <SendRecapForm child={child} recap={recap} closeSheet={closeSendSheet} />
          </BottomSheet>
          <BottomSheet ref={updateSheetRef} title={t('recaps.updateTitle')}>
            <RegenerationQuestion recap={recap} closeSheet={closeUpdateSheet} />
          </BottomSheet>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slideshowButton: { alignSelf: 'flex-start' },
  memoriesHeading: { marginTop: SPACING.md },
  footer: { flexDirection: 'row', alignItems: 'center' },
  sendButton: { flex: 1 },
});

import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMemoryBadges } from '../../hooks/useMemoryBadges.js';
import { formatAge } from '../../utils/formatters.js';
import { navigateBack } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import BadgeRow from '../common/BadgeRow.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import FactTile from '../common/FactTile.js';
import IconButton from '../common/IconButton.js';
import Notice from '../common/Notice.js';
import Screen from '../common/Screen.js';
import HidingNotice from '../family/HidingNotice.js';
import FeedbackSection from '../feedback/FeedbackSection.js';
import MediaGallery from '../media/MediaGallery.js';
import VideoLocationNotice from '../media/VideoLocationNotice.js';
import VoicePlayer from '../media/VoicePlayer.js';
import SiblingRow from '../siblings/SiblingRow.js';
import MemoryActions from './MemoryActions.js';
import QuoteBlock from './QuoteBlock.js';

export default function MemoryDetail({ child, memory }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const badges = useMemoryBadges(memory);
  const { id, kind, title, body, date, media } = memory;
  const visualMedia = filterVisualMedia(media);
  const hasGallery = visualMedia.length > 0;

  return (
    <Screen title={hasGallery ? undefined : t(`memory.kinds.${kind}`)}>
      <ScrollView contentContainerStyle={!memory.isDeletable && { paddingBottom: insets.bottom }}>
        {hasGallery && <MediaGallery memory={memory} items={visualMedia} />}
        <View style={styles.content}>
          {kind === 'quote' && (
            <Card>
              <QuoteBlock selectable text={body} />
            </Card>
          )}
          {title !== '' && (
            <AppText selectable role="heading" variant="title">
              {title}
            </AppText>
          )}
          <BadgeRow badges={badges} />
          <HidingNotice record={memory} />
          {memory.isConflictCopy && (
            <Notice
              color="warning"
              message={t('memory.conflictCopyExplanation', { context: memory.copyReason })}
            />
          )}
          <VideoLocationNotice memory={memory} />
          <View style={styles.facts}>
            <FactTile label={t('memory.date')} value={t('format.shortDate', { date })} />
            <FactTile label={t('memory.age')} value={formatAge(t, child.birthDate, date)} />
          </View>
          {filterMediaByType(media, 'audio').map((item) => (
            <VoicePlayer key={item.id} item={item} />
          ))}
          {body !== '' && kind !== 'quote' && (
            <Card isPadded>
              <AppText selectable>{body}</AppText>
            </Card>
          )}
          <FeedbackSection memory={memory} />
          <SiblingRow memory={memory} />
          <Button
            variant="text"
            icon="flag-outline"
            label={t('memory.report')}
            style={styles.reportButton}
            onPress={() => router.navigate(`/report?memoryId=${id}`)}
          />
        </View>
      </ScrollView>
      {hasGallery && (
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t('common.back')}
          onPress={navigateBack}
          style={[styles.backButton, { top: insets.top + SPACING.md }]}
        />
      )}
      {memory.isDeletable && <MemoryActions memory={memory} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  reportButton: { alignSelf: 'center' },
  backButton: { position: 'absolute', left: SPACING.lg },
});

import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media/media.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { useMemoryBadges } from '../../hooks/memories/useMemoryBadges.js';
import { formatDetailedAge } from '../../utils/formatDetailedAge.js';
import { navigateBack } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import ValueTile from '../common/cards/ValueTile.js';
import IconButton from '../common/controls/IconButton.js';
import MenuButton from '../common/overlays/MenuButton.js';
import Screen from '../common/screens/Screen.js';
import BadgeRow from '../common/status/BadgeRow.js';
import Notice from '../common/status/Notice.js';
import HidingNotice from '../family/HidingNotice.js';
import FeedbackSection from '../feedback/FeedbackSection.js';
import MediaGallery from '../media/MediaGallery.js';
import ShareMediaButton from '../media/ShareMediaButton.js';
import VideoLocationNotice from '../media/VideoLocationNotice.js';
import VoicePlayer from '../media/VoicePlayer.js';
import SiblingRow from '../siblings/SiblingRow.js';
import MemoryActions from './MemoryActions.js';
import QuoteBlock from './QuoteBlock.js';

export default function MemoryDetail({ child, memory }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const badges = useMemoryBadges(memory);
  const { kind, title, body, date, media } = memory;
  const visualMedia = filterVisualMedia(media);
  const hasGallery = visualMedia.length > 0;
  const dateAndAge = (
    <View style={styles.tiles}>
      <ValueTile label={t('memory.date')} value={t('format.shortDate', { date })} />
      <ValueTile label={t('memory.age')} value={formatDetailedAge(t, child.birthDate, date)} />
    </View>
  );
  const openReport = () => router.navigate(`/report?memoryId=${memory.id}`);
  const menuButton = (
    <MenuButton
      title={t('browsing.moreActions')}
      variant={hasGallery ? 'overlay' : 'plain'}
      items={[{ icon: 'flag-outline', title: t('memory.report'), onPress: openReport }]}
    />
  );

  return (
    <Screen title={hasGallery ? undefined : t(`memory.kinds.${kind}`)} headerAction={menuButton}>
      <ScrollView contentContainerStyle={!memory.isDeletable && { paddingBottom: insets.bottom }}>
        {hasGallery && <MediaGallery child={child} memory={memory} items={visualMedia} />}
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
          {!hasLargeText && dateAndAge}
          {filterMediaByType(media, 'audio').map((item) => (
            <VoicePlayer key={item.id} item={item}>
              <ShareMediaButton memory={memory} item={item} variant="surface" />
            </VoicePlayer>
          ))}
          {body !== '' && kind !== 'quote' && (
            <Card isPadded>
              <AppText selectable>{body}</AppText>
            </Card>
          )}
          {/* Above the story, large tiles would push it off the first screen. */}
          {hasLargeText && dateAndAge}
          <FeedbackSection memory={memory} />
          <SiblingRow memory={memory} />
        </View>
      </ScrollView>
      {hasGallery && (
        <View style={[styles.floatingButtons, { top: insets.top + SPACING.md }]}>
          <IconButton
            icon="chevron-back"
            variant="overlay"
            label={t('common.back')}
            onPress={navigateBack}
          />
          {menuButton}
        </View>
      )}
      {memory.isDeletable && <MemoryActions memory={memory} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  floatingButtons: {
    position: 'absolute',
    right: SPACING.lg,
    left: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

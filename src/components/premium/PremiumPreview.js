import { splitDate } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useToday } from '../../hooks/common/useToday.js';
import { usePreviewPhotos } from '../../hooks/premium/usePremium.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import ChildAvatar from '../children/ChildAvatar.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import IconBadge from '../common/IconBadge.js';
import Envelope from '../letters/Envelope.js';
import RecapCollage from '../recaps/RecapCollage.js';
import BookCover from '../yearbooks/BookCover.js';

// For these reasons, the card shows the avatar and an icon instead of photos.
const REASON_ICONS = {
  children: 'add',
  members: 'people',
  videoDurationSec: 'videocam',
  voiceMemories: 'mic',
  customMilestones: 'star',
};

/** Pictures a yearbook, a card and a letter for `child`, with the one for `reason` in the middle. */
export default function PremiumPreview({ child, reason }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const photos = usePreviewPhotos(child.id).data ?? [];
  const values = { name: child.name, year: splitDate(useToday()).year };
  const [left, middle, right] = listPictureNames(reason);
  const icon = REASON_ICONS[reason];
  const isRecapCard = !reason || ['recaps', 'yearbooks', 'letters'].includes(reason);

  const pictures = {
    yearbook: (
      <BookCover
        title={t('yearbook.book.calendarTitle', values)}
        photo={photos[0]}
        theme="plum"
        width={120}
        numberOfLines={2}
      />
    ),
    card: (
      <Card style={styles.card}>
        {photos.length > 0 && !icon ? (
          <RecapCollage items={[...photos].reverse()} />
        ) : (
          <View style={[styles.row, styles.badges]}>
            <ChildAvatar child={child} size={64} />
            <IconBadge icon={icon ?? 'images'} size={64} />
          </View>
        )}
        <Caption text={isRecapCard ? t('premium.recapTitle', values) : child.name} />
      </Card>
    ),
    letter: (
      <View style={styles.card}>
        <Card style={styles.letter}>
          <Caption text={t('premium.letterTitle', values)} />
        </Card>
        <Envelope />
      </View>
    ),
  };

  return (
    <View
      aria-hidden
      style={[styles.row, styles.container, { backgroundColor: getTint(palette.accent) }]}
    >
      <View style={getSideStyle('-8deg')}>{pictures[left]}</View>
      <View style={styles.middle}>{pictures[middle]}</View>
      <View style={getSideStyle('8deg')}>{pictures[right]}</View>
    </View>
  );
}

function listPictureNames(reason) {
  if (!reason || reason === 'yearbooks') return ['card', 'yearbook', 'letter'];
  return reason === 'letters' ? ['yearbook', 'letter', 'card'] : ['yearbook', 'card', 'letter'];
}

function getSideStyle(rotate) {
  return [styles.side, { transform: [{ scale: 0.6 }, { rotate }] }];
}

function Caption({ text }) {
  return (
    <AppText weight="semiBold" allowFontScaling={false} numberOfLines={1} style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  container: { height: 192, borderRadius: CORNER_RADII.card, overflow: 'hidden' },
  side: { width: 80, alignItems: 'center' },
  middle: { zIndex: 1 },
  card: { width: 160 },
  badges: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  letter: { marginHorizontal: SPACING.sm, marginBottom: -SPACING.xl, paddingBottom: SPACING.xl },
  caption: { padding: SPACING.sm, textAlign: 'center' },
});

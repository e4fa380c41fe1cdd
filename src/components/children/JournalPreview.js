import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import GradientPanel from '../common/cards/GradientPanel.js';
import AppPressable from '../common/controls/AppPressable.js';
import IconButton from '../common/controls/IconButton.js';
import IconBadge from '../common/IconBadge.js';
import TimelineMiniature from './TimelineMiniature.js';

const AVATAR_SIZE = 52;

/** Shows the journal that the values of `form` describe, and picks or removes its avatar. */
export default function JournalPreview({ form }) {
  const { t } = useTranslation();
  const { avatarUri, values } = form;
  const name = values.name.trim();
  const photoLabel = t(avatarUri ? 'child.changePhoto' : 'child.addPhoto');

  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.row}>
        <AppPressable
          label={photoLabel}
          disabled={form.pickMutation.isPending}
          onPress={form.pickAvatar}
          style={[styles.row, styles.flex]}
        >
          {avatarUri ? (
            <Avatar name={name} uri={avatarUri} size={AVATAR_SIZE} />
          ) : (
            <IconBadge icon="camera-outline" color="highlight" size={AVATAR_SIZE} />
          )}
          <View style={styles.flex}>
            {/* A second line would move the focused name input. */}
            <AppText variant="heading" color="onStrong" maxSize="barTitle" numberOfLines={1}>
              {name || t('child.unnamed')}
            </AppText>
            <AppText variant="small" color="highlight" maxSize="compact">
              {photoLabel}
            </AppText>
          </View>
        </AppPressable>
        {avatarUri && (
          <IconButton
            icon="trash-outline"
            variant="overlay"
            label={t('child.removePhoto')}
            onPress={() => form.updateValues({ avatarAsset: null })}
          />
        )}
      </View>
      <TimelineMiniature birthDate={values.birthDate} />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flex: { flex: 1 },
});

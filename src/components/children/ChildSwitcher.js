import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChildren, useSelectChild, useStartAddChild } from '../../hooks/children/useChildren.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useNewsCounts } from '../../hooks/useNews.js';
import { formatDetailedAge } from '../../utils/formatDetailedAge.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Button from '../common/controls/Button.js';
import Icon from '../common/Icon.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import NewsMark from '../news/NewsMark.js';
import ChildAvatar from './ChildAvatar.js';
import ChildOptions from './ChildOptions.js';

/** Shows the selected `child`, and opens a sheet to switch or add one. */
export default function ChildSwitcher({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const children = useChildren();
  const selectMutation = useSelectChild();
  const addMutation = useStartAddChild();
  const sheetRef = useRef(null);
  const newsCounts = useNewsCounts();
  const hasOtherNews = children.some(({ id }) => id !== child.id && id in newsCounts);
  const label = t('child.switchLabel', { name: child.name });

  async function selectChild({ id }) {
    await sheetRef.current.closeSheet();
    selectMutation.mutate(id);
  }

  async function addChild() {
    await sheetRef.current.closeSheet();
    addMutation.mutate();
  }

  return (
    <>
      <AppPressable
        label={hasOtherNews ? `${label}. ${t('news.otherChild')}` : label}
        onPress={() => sheetRef.current.openSheet()}
        style={styles.button}
      >
        <ChildAvatar child={child} size={48} />
        <View style={styles.flexShrink}>
          <View style={styles.nameRow}>
            <AppText
              variant="heading"
              weight="bold"
              maxSize="barTitle"
              numberOfLines={1}
              style={styles.flexShrink}
            >
              {child.name}
            </AppText>
            <NewsMark hasNews={hasOtherNews}>
              <Icon name="chevron-down" size={16} color="textMuted" />
            </NewsMark>
          </View>
          <AppText variant="small" color="textMuted" maxSize="compact">
            {formatDetailedAge(t, child.birthDate, today)}
          </AppText>
        </View>
      </AppPressable>
      <BottomSheet ref={sheetRef} title={t('child.sectionTitle')}>
        <ChildOptions
          options={children}
          selectedId={child.id}
          newsCounts={newsCounts}
          onSelect={selectChild}
        />
        <Button variant="secondary" icon="add" label={t('child.add')} onPress={addChild} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  flexShrink: { flexShrink: 1 },
});

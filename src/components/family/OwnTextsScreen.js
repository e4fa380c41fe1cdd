import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOwnTexts } from '../../hooks/family/useOwnTexts.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';

/** What a former owner wrote in yearbooks and recaps, which only an owner can open. */
export default function OwnTextsScreen({ child }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textsQuery = useOwnTexts(child.id);

  return (
    <Screen title={t('ownTexts.title')}>
      <QueryView query={textsQuery}>
        {(texts) => (
          <CardList
            items={texts}
            renderCard={renderTextCard}
            header={<Notice message={t('ownTexts.explanation')} />}
            bottomInset={insets.bottom}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function renderTextCard({ title, subtitle, text }) {
  return (
    <Card isPadded>
      <View>
        <AppText role="heading" weight="semiBold">
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

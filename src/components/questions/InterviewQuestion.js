import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatQuote } from '../../utils/formatters.js';
import { openMemory } from '../../utils/navigation.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import Button from '../common/controls/Button.js';
import { openAnswerComposer } from './openAnswerComposer.js';

export default function InterviewQuestion({ childId, questionKey, answer, previousAnswer }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const question = t(`questionTexts.${questionKey}`);

  return (
    <Card isPadded>
      <AppText role="heading" weight="semiBold">
        {question}
      </AppText>
      {previousAnswer && <Answer memory={previousAnswer} backgroundColor={palette.surfaceMuted} />}
      {answer ? (
        <Answer memory={answer} backgroundColor={getTint(palette.accent)} />
      ) : (
        <Button
          variant="secondary"
          isCompact
          label={t('interview.addAnswer')}
          accessibleLabel={`${t('interview.addAnswer')}, ${question}`}
          onPress={() => openAnswerComposer({ childId, questionKey, question })}
        />
      )}
    </Card>
  );
}

function Answer({ memory, backgroundColor }) {
  const { t } = useTranslation();
  const age = t('interview.answerAge', { ageInYears: memory.ageInYears });
  const text = memory.body ? formatQuote(t, memory.body) : t(`memory.kinds.${memory.kind}`);

  return (
    <AppPressable
      label={`${age}, ${text}`}
      style={[styles.answer, { backgroundColor }]}
      onPress={() => openMemory(memory.id)}
    >
      <AppText variant="overline">{age}</AppText>
      <AppText numberOfLines={4}>{text}</AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.xs, padding: SPACING.md, borderRadius: CORNER_RADII.input },
});

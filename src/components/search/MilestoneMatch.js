import { foldCharacters } from '@minnebo/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useMilestones } from '../../hooks/useMilestones.js';
import { useSearchWords } from '../../hooks/useSearchWords.js';
import { LANGUAGES } from '../../i18n/index.js';
import AppText from '../common/AppText.js';
import { describeMilestone } from '../milestones/describeMilestone.js';
import MarkedText from './MarkedText.js';

/** Shows the name of the memory's milestone, if that explains why a search found the memory. */
export default function MilestoneMatch({ memory }) {
  const words = useSearchWords();
  if (!memory.milestoneId) return null;

  const missingWords = words.filter(
    (word) => ![memory.title, memory.body].some((text) => foldCharacters(text).includes(word)),
  );
  return missingWords.length > 0 && <MatchingName memory={memory} words={missingWords} />;
}

function MatchingName({ memory, words }) {
  const { i18n } = useTranslation();
  const { data } = useMilestones(memory.childId);
  const milestone = data?.milestones.find(({ id }) => id === memory.milestoneId);
  if (!milestone) return null;

  const name = [i18n.language, ...LANGUAGES]
    .map((language) => describeMilestone(i18n.getFixedT(language), milestone).title)
    .find((title) => words.some((word) => foldCharacters(title).includes(word)));
  return (
    name && (
      <AppText variant="small">
        <MarkedText text={name} />
      </AppText>
    )
  );
}

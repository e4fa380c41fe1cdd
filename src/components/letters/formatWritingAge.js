import { getAgeInMonths } from '@minnebo/domain/age.js';
import { formatAge } from '../../utils/formatters.js';

export function formatWritingAge(t, { name, birthDate }, writtenDate) {
  if (getAgeInMonths(birthDate, writtenDate) < 1) return t('letters.writtenToNewborn', { name });
  return t('letters.writtenAtAge', { name, age: formatAge(t, birthDate, writtenDate) });
}

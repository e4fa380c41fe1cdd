import { isMilestoneSuggested, sortSuggestions } from '@minnebo/domain/milestones/milestone.js';
import { groupByKey, indexById } from '../../utils/collections.js';

// A standard milestone belongs to the first section that contains the start of its range.
const AGE_SECTIONS = [
  { name: 'baby', maxAgeMonths: 11 },
  { name: 'toddler', maxAgeMonths: 35 },
  { name: 'preschool', maxAgeMonths: 47 },
  { name: 'school', maxAgeMonths: 119 },
  { name: 'teenage', maxAgeMonths: Infinity },
];

/**
 * Returns the list items for `filter`. By `type`, an item is a `section` heading, an `unrecorded`
 * milestone, or a `recorded` one: a memory with its milestone, if this device has it.
 */
export function buildListItems({ milestones, memories }, { filter, ageInMonths }) {
  if (filter === 'recorded') {
    const milestonesById = indexById(milestones);
    return memories.map((memory) =>
      createRecordedItem(memory, milestonesById.get(memory.milestoneId)),
    );
  }
  if (filter === 'suggested') {
    const suggestions = milestones.filter((milestone) =>
      isMilestoneSuggested(milestone, ageInMonths),
    );
    const unrecordedMilestones = suggestions.filter(({ memory }) => !memory);
    return [
      ...sortSuggestions(unrecordedMilestones, ageInMonths),
      ...suggestions.filter(({ memory }) => memory),
    ].map(createMilestoneItem);
  }
  return [...groupByKey(milestones, getSectionName)].flatMap(([name, sectionMilestones]) => [
    { type: 'section', key: name },
    ...sectionMilestones.map(createMilestoneItem),
  ]);
}

function getSectionName({ custom, typicalAgeMonthsFrom }) {
  if (custom) return 'custom';
  return AGE_SECTIONS.find(({ maxAgeMonths }) => typicalAgeMonthsFrom <= maxAgeMonths).name;
}

function createMilestoneItem(milestone) {
  if (milestone.memory) return createRecordedItem(milestone.memory, milestone);
  return { type: 'unrecorded', key: milestone.id, milestone };
}

function createRecordedItem(memory, milestone) {
  return { type: 'recorded', key: memory.id, memory, milestone };
}

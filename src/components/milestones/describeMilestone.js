import { MILESTONE_ICONS } from './milestoneIcons.js';

/** Returns the `{ icon, title, infoText }` of a standard or custom milestone. */
export function describeMilestone(t, { custom, standardKey, title, infoText }) {
  if (custom) return { icon: 'star-outline', title, infoText };
  return {
    icon: MILESTONE_ICONS[standardKey],
    title: t(`standardMilestones.${standardKey}.title`),
    infoText: t(`standardMilestones.${standardKey}.info`),
  };
}

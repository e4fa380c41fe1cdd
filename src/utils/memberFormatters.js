export function formatMemberName(t, { displayName, email }) {
  return displayName ?? email ?? t('family.unnamedMember');
}

export function formatOwnerName(t, { owners }, userId) {
  return formatMemberName(t, owners?.find((owner) => owner.userId === userId) ?? {});
}

/** Returns the options of `requireConfirmation`. `change` is promotion, demotion or transfer. */
export function buildOwnerDialog(t, change, values) {
  return {
    icon: 'key-outline',
    title: t(`owners.${change}.title`, values),
    message: t(`owners.${change}.message`, values),
    confirmLabel: t(`owners.${change}.confirm`),
  };
}

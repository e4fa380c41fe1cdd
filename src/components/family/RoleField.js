import { INVITE_ROLES } from '@minnebo/domain/permissions.js';
import { useTranslation } from 'react-i18next';
import RadioField from '../common/forms/RadioField.js';

const ROLE_ICONS = { owner: 'key-outline', contributor: 'create-outline', viewer: 'eye-outline' };

export default function RoleField({ roles = INVITE_ROLES, ...props }) {
  const { t } = useTranslation();
  const options = roles.map((role) => ({
    value: role,
    icon: ROLE_ICONS[role],
    title: t(`family.roles.${role}`),
    subtitle: t(`family.roleHints.${role}`),
  }));

  return <RadioField label={t('family.role')} options={options} {...props} />;
}

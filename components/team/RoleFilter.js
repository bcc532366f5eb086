import { useTranslator } from '../../stores/settings';
import Filter from './Filter';
import { roleOptions } from './roleOptions';

export default function RoleFilter({ roles, ...props }) {
  const { t } = useTranslator();
  return (
    <Filter
      label={t('team.filterRole')}
      any={t('team.anyRole')}
      options={roleOptions(t, roles)}
      {...props}
    />
  );
}

import { useTranslator } from '../../stores/settings';
import Select from '../Select';
import { roleOptions } from './roleOptions';

export default function RoleSelect({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <Select
      label={t('team.role')}
      hint={t(`team.roleHints.${value}`)}
      options={roleOptions(t)}
      value={value}
      onChange={onChange}
    />
  );
}

import TextValue from '../../components/answers/TextValue';

export default { icon: 'eye-off-outline', Value: TextValue };

import TextValue from '../../components/answers/TextValue';

export default { icon: 'calculator-outline', Value: TextValue };

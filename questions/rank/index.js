import TextValue from '../../components/answers/TextValue';
import RankAnswer from './RankAnswer';

export default {
  icon: 'podium-outline',
  Answer: RankAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};

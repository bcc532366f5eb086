import { StyleSheet, View } from 'react-native';
import TextValue from '../../components/answers/TextValue';
import ChoiceImage from '../../components/media/ChoiceImage';
import { findChoice } from '../choices';
import ImageChoiceAnswer from './ImageChoiceAnswer';

function ImageChoiceValue(props) {
  const { image_key } = findChoice(props.definition, props.question, props.value);
  return (
    <>
      <TextValue {...props} />
      {image_key ? (
        <View style={styles.picture}>
          <ChoiceImage imageKey={image_key} />
        </View>
      ) : null}
    </>
  );
}

export default { icon: 'images-outline', Answer: ImageChoiceAnswer, Value: ImageChoiceValue };

const styles = StyleSheet.create({ picture: { width: 120 } });

import { StackActions, useLinkProps } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import { shared, TOUCH_TARGET } from '../../theme';
import Text from '../Text';

/** Opens a submission. On the web it is a real link, which can open in another tab. */
export default function ResponseLink({ submission, text, children }) {
  const params = { surveyId: submission.survey_id, submissionId: submission.id };
  const action = StackActions.push('ResponseDetail', params);
  return (
    <Pressable
      {...useLinkProps({ screen: 'ResponseDetail', params, action })}
      style={({ pressed }) => [shared.row, styles.link, pressed && shared.pressed]}
    >
      <Text variant="strong" color="link" numberOfLines={1} style={shared.shrink}>
        {text}
      </Text>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET } });

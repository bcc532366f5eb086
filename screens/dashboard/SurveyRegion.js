import { StyleSheet, View } from 'react-native';
import RegionFileCard from '../../components/map/RegionFileCard';
import SurveyAreaCard from '../../components/map/SurveyAreaCard';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { space } from '../../theme';

export default function SurveyRegion() {
  return (
    <SurveyFrame>
      {(survey) => (
        <Screen wide>
          <View style={styles.cards}>
            <RegionFileCard survey={survey} style={styles.file} />
            <SurveyAreaCard survey={survey} style={styles.area} />
          </View>
        </Screen>
      )}
    </SurveyFrame>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.lg },
  file: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  area: { flexGrow: 4, flexShrink: 1, flexBasis: 420 },
});

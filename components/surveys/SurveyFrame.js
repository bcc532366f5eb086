import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AUTHORS, STAFF } from '../../functions/contract/roles.js';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useSurvey } from '../../stores/useSurvey';
import { shared, space } from '../../theme';
import Loaded from '../Loaded';
import Tabs from '../Tabs';
import SurveyStatusBadge from './SurveyStatusBadge';

const TABS = [
  { route: 'Responses', label: 'surveyTabs.responses', roles: STAFF },
  { route: 'ResponseMap', label: 'surveyTabs.map', roles: STAFF },
  { route: 'FormBuilder', label: 'surveyTabs.form', roles: AUTHORS },
  { route: 'Versions', label: 'surveyTabs.versions', roles: STAFF },
  { route: 'SurveyRegion', label: 'surveyTabs.region', roles: AUTHORS },
  { route: 'Export', label: 'surveyTabs.export', roles: STAFF },
];

/** The title and tabs of the route's survey, around `children(survey)`. */
export default function SurveyFrame({ children }) {
  const { t } = useTranslator();
  const { role } = useMember();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const survey = useSurvey(params.surveyId);
  const { title, status } = survey.data ?? {};

  useEffect(() => {
    if (!title) return;
    const headerRight = () => (
      <View style={styles.status}>
        <SurveyStatusBadge status={status} />
      </View>
    );
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, status]);

  // The filters go along to the next tab, and what names one response stays behind.
  const { submissionId, file, ...carried } = params;
  const open = (route) => navigation.popTo(route, carried, { merge: true });
  const tabs = TABS.filter(({ roles }) => roles.includes(role)).map(({ route, label }) => ({
    value: route,
    label: t(label),
  }));
  return (
    <View style={shared.fill}>
      <Tabs tabs={tabs} value={name} onChange={open} />
      <Loaded wholeScreen state={survey}>
        {children}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: space.lg } });

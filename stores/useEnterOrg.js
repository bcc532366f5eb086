import { useNavigation } from '@react-navigation/native';
import { chooseOrg } from './account';
import { getSession } from './session';

/** Gives `enterOrg(orgId)`, which opens the user's first screen in one of their orgs. */
export function useEnterOrg() {
  const navigation = useNavigation();
  return (orgId) => (orgId === getSession().org_id ? navigation.popToTop() : chooseOrg(orgId));
}

import {useNavigation} from '@react-navigation/native';

/** Return `openTab(name, params)`, which works from a tab and from an inner screen. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (name, params) => navigation.navigate('Tabs', {screen: name, params}, {pop: true});
}

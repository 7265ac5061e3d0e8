import { useNavigation } from '@react-navigation/native';
import { changeScreen } from '../stores/transition';

/** Navigation for a press, which is answered before the next screen is drawn. */
export const useGo = () => {
  const navigation = useNavigation();
  const go = (method, ...route) =>
    changeScreen(() => navigation.isFocused() && navigation[method](...route));
  return {
    to: (name, params) => go('navigate', name, params),
    instead: (name, params) => go('replace', name, params),
    backTo: (name, params) => go('popTo', name, params),
    back: () => go('goBack'),
  };
};

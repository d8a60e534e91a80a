import { useNavigation } from '@react-navigation/native';

/** Goes back, unless the user has already left while an answer was on its way. */
export const useLeave = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};

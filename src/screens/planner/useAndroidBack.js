import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is given, Android's back button calls it and does not leave the screen. */
export function useAndroidBack(onBack) {
  const navigation = useNavigation();
  const isEnabled = Boolean(onBack) && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../store/sessionSlice';

/**
 * Returns a function that runs `action` for a signed-in rider. A guest goes to Sign-in first, and `action` runs when
 * they return to this screen signed in.
 */
export function useSignInGate(action) {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isAwaitingSignIn = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (isAwaitingSignIn.current && user) action();
    isAwaitingSignIn.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return function runSignedIn() {
    if (user) return action();
    isAwaitingSignIn.current = true;
    return navigation.navigate('SignIn');
  };
}

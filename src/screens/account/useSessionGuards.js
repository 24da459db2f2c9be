import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../store/sessionSlice';

function useLeaveWhen(shouldLeave) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldLeave && isFocused) navigation.goBack();
  }, [shouldLeave, isFocused, navigation]);
}

/** Closes a page that is only for guests. */
export function useLeaveWhenSignedIn() {
  useLeaveWhen(useSelector(selectUser) !== null);
}

/** Closes a page that needs an account. */
export function useLeaveWhenSignedOut() {
  useLeaveWhen(useSelector(selectUser) === null);
}

import { Modal as NativeModal } from 'react-native';

// Without this list, a modal turns an iPhone back to portrait.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal that covers the whole window in any orientation. */
export function Modal(props) {
  return <NativeModal statusBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />;
}

import { Share } from 'react-native';

/** Opens the system share sheet. Resolves to 'presented'; the browser version may resolve to 'copied'. */
export async function shareText(message) {
  await Share.share({ message });
  return 'presented';
}

import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../ui/ListRow';

/** The row that adds a card to the wallet. While `isBusy`, it shows a spinner and is disabled. */
export function AddRow({ isBusy = false, isDisabled = false, ...props }) {
  const { tones } = useTheme();
  const spinner = isBusy ? <ActivityIndicator color={tones.blue.text} aria-hidden /> : undefined;
  return <ListRow icon="plus" trailing={spinner} aria-busy={isBusy} isDisabled={isDisabled || isBusy} {...props} />;
}

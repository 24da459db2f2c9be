import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTextFormat } from '../../hooks/useTextFormat';
import { InlineIcon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Note } from './DepartureDetails';
import { DetailHeader } from './DetailHeader';
import { StopSubtitle } from './StopSubtitle';

/** The stop's subtitle with the rider's walk time and the step-free sign. */
export function StopFacts({ stop, walk }) {
  const { t } = useTextFormat();
  return (
    <StopSubtitle stop={stop}>
      {walk && <Note icon="walk" label={t('stop.walkTime', { minutes: walk.minutes })} />}
      {stop.wheelchair && (
        <View accessible role="img" aria-label={t('stop.stepFree')}>
          <InlineIcon name="wheelchair" size={14} tone="secondary" />
        </View>
      )}
    </StopSubtitle>
  );
}

/** The pinned header of Stop Detail. With large text it omits `StopFacts`, which would leave no room for the board. */
export function StopHeader({ stop, walk, favouriteButton, onClose }) {
  const { t } = useTextFormat();
  const isLargeText = useIsLargeText();
  return (
    <DetailHeader
      leading={!isLargeText && <IconTile icon="pin" isSquare isSolid />}
      title={stop ? stop.name : t('stop.sheetLabel')}
      favouriteButton={favouriteButton}
      onClose={onClose}
    >
      {stop && !isLargeText && <StopFacts stop={stop} walk={walk} />}
    </DetailHeader>
  );
}

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { DetailHeader } from '../stop/DetailHeader';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function PlaceHeader({ name, subtitle, ...headerProps }) {
  const leading = !useIsLargeText() && <IconTile icon="pin" tone="red" isSquare />;
  return (
    <DetailHeader leading={leading} title={name} {...headerProps}>
      {Boolean(subtitle) && (
        <Text variant="detail" tone="secondary">
          {subtitle}
        </Text>
      )}
    </DetailHeader>
  );
}

import { radii } from '../../config/theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { CARD_FACE_HEIGHT, CARD_FACE_MAX_WIDTH } from './CardFace';

export function WalletSkeleton() {
  return (
    <>
      <Skeleton height={CARD_FACE_HEIGHT} radius={radii.floating} style={{ maxWidth: CARD_FACE_MAX_WIDTH }} />
      <Card isPadded={false}>
        <SkeletonRows rowCount={3} />
      </Card>
    </>
  );
}

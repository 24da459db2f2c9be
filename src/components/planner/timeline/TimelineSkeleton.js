import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../config/theme';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { TimelineRow } from './TimelineRow';

const TITLE_WIDTHS = ['45%', '70%', '55%', '60%'];

export function TimelineSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.header}>
        <Skeleton width={160} height={26} />
        <Skeleton width={120} />
      </View>
      {TITLE_WIDTHS.map((width) => (
        <TimelineRow
          key={width}
          time={<Skeleton width={38} />}
          node={<Skeleton width={16} height={16} radius={radii.full} />}
        >
          <View style={styles.lines}>
            <Skeleton width={width} height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </TimelineRow>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  lines: { gap: spacing.sm, paddingTop: 2 },
});

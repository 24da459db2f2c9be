import { View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { createStyles } from '../../hooks/useTheme';

/** One grey block that stands for content while it loads. */
export function Skeleton({ width = '100%', height = 14, radius = radii.badge, style }) {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }, style]} />;
}

/** Announces its skeleton blocks as one loading indicator. */
export function SkeletonGroup(props) {
  const { t } = useTextFormat();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

/** Skeleton of a list whose rows are a badge, two lines and a trailing value. */
export function SkeletonRows({ rowCount = 4 }) {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={30} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={48} height={18} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles((theme) => ({
  block: { backgroundColor: theme.colours.hairline },
  row: { height: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
}));

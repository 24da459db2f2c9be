import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../config/theme';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonGroup } from '../ui/Skeleton';

const END_NAME_WIDTHS = ['65%', '45%'];

function TripEndsSkeleton() {
  return END_NAME_WIDTHS.map((nameWidth) => (
    <View key={nameWidth} style={[styles.row, styles.end]}>
      <Skeleton width={12} height={12} radius={radii.full} />
      <View style={styles.lines}>
        <Skeleton width={52} height={10} />
        <Skeleton width={nameWidth} height={16} />
      </View>
    </View>
  ));
}

function FieldSkeleton({ inputCount }) {
  return (
    <View style={styles.group}>
      <Skeleton width={88} height={16} />
      <View style={styles.row}>
        {Array.from({ length: inputCount }, (_, index) => (
          <Skeleton key={index} width="auto" height={48} radius={radii.field} style={styles.fill} />
        ))}
      </View>
    </View>
  );
}

function StepperSkeleton() {
  return (
    <View style={[styles.row, styles.stepper]}>
      <View style={styles.fill}>
        <Skeleton width={88} height={16} />
      </View>
      <Skeleton width={TOUCH_TARGET} height={TOUCH_TARGET} radius={radii.full} />
      <Skeleton width={12} height={18} />
      <Skeleton width={TOUCH_TARGET} height={TOUCH_TARGET} radius={radii.full} />
    </View>
  );
}

/** The cards of the form of `service`, which is 'on_demand' or 'shuttle'. */
export function BookingFormSkeleton({ service }) {
  const isShuttle = service === 'shuttle';
  return (
    <SkeletonGroup style={styles.form}>
      <Section>
        <View style={styles.group}>
          {isShuttle && <Skeleton height={TOUCH_TARGET} radius={radii.card} />}
          {isShuttle && <Skeleton height={TOUCH_TARGET} radius={radii.card} style={styles.lastSwitch} />}
          <TripEndsSkeleton />
        </View>
      </Section>
      <Section>
        <FieldSkeleton inputCount={2} />
        <StepperSkeleton />
        {isShuttle && <StepperSkeleton />}
        {isShuttle && <FieldSkeleton inputCount={1} />}
      </Section>
    </SkeletonGroup>
  );
}

export function PriceBarSkeleton() {
  return (
    <View style={styles.row}>
      <View style={styles.price}>
        <Skeleton width={64} height={22} />
        <Skeleton width={40} height={10} />
      </View>
      <Skeleton width="auto" height={50} radius={radii.full} style={styles.fill} />
    </View>
  );
}

export function TicketSkeleton() {
  return (
    <SkeletonGroup>
      <Section>
        <Skeleton height={46} radius={0} />
        <View style={styles.group}>
          <View style={[styles.row, styles.schedule]}>
            <Skeleton width={132} height={28} />
            <Skeleton width={60} height={28} />
          </View>
          <TripEndsSkeleton />
          <Skeleton width="55%" height={28} />
        </View>
        <Skeleton width={148} height={148} radius={radii.card} style={styles.qr} />
      </Section>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: spacing.lg },
  group: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  end: { height: 49 },
  lastSwitch: { marginBottom: spacing.sm },
  stepper: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  price: { width: '38%', gap: spacing.sm },
  schedule: { justifyContent: 'space-between', paddingVertical: spacing.sm },
  qr: { alignSelf: 'center', margin: spacing.xxl },
});

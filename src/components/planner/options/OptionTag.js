import { useTextFormat } from '../../../hooks/useTextFormat';
import { Pill } from '../../ui/Pill';

const PILL_PROPS = {
  tomorrow: { tone: 'neutral', icon: 'calendar' },
  lastOfNight: { tone: 'amber', icon: 'moon' },
  tightChange: { tone: 'amber', icon: 'clock' },
  fastest: { tone: 'blue' },
  direct: { tone: 'blue' },
  leastWalking: { tone: 'blue' },
};

/** `name` is one of the results of `listOptionTags`. */
export function OptionTag({ name }) {
  const { t } = useTextFormat();
  return <Pill label={t(`planner.tags.${name}`)} hasDot={false} {...PILL_PROPS[name]} />;
}

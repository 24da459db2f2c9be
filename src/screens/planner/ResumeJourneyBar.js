import { StageBar } from '../../components/planner/guidance/StageBar';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { describeGuidance } from '../../utils/journey/describeGuidance';
import { useActiveGuidance } from './go/useActiveGuidance';

/** The stage of the journey under Go, which must exist. Pressing it reopens Go. */
export function ResumeJourneyBar() {
  const format = useTextFormat();
  const openScreen = useOpenScreen();
  const { guidance, nowMs, targetName } = useActiveGuidance();
  const headline = guidance.problem
    ? format.t('planner.problem.title')
    : describeGuidance(guidance, nowMs, format).headline;
  return <StageBar guidance={guidance} headline={headline} targetName={targetName} onPress={() => openScreen('Go')} />;
}

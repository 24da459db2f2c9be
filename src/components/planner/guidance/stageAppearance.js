import { lightTheme } from '../../../config/theme';

// These are large fills that carry their own contrast, so they are the same in both themes.
const { tones, colours } = lightTheme;
const STAGE_APPEARANCES = {
  walk: { background: tones.blue.text, foreground: colours.white, icon: 'walk' },
  wait: { background: tones.amber.bright, foreground: colours.ink, icon: 'clock' },
  ride: { background: tones.green.text, foreground: colours.white, icon: 'bus' },
  alight: { background: tones.red.text, foreground: colours.white, icon: 'bell' },
  arrived: { background: colours.navy, foreground: colours.white, icon: 'flag' },
};
const WARNING_APPEARANCE = { background: colours.navy, foreground: colours.white, icon: 'alert' };

/** `{ background, foreground, icon, labelKey }` for the stage of `guidance`. The label precedes the target's name. */
export function getStageAppearance({ stage, ride, problem, isTargetSkipped }) {
  if (problem?.kind === 'off_route') return { ...WARNING_APPEARANCE, labelKey: 'planner.go.offRoute' };
  if (isTargetSkipped) return { ...WARNING_APPEARANCE, labelKey: 'planner.go.notStopping' };
  const isOnFerry = stage === 'ride' && ride.route.vehicleKind === 'ferry';
  return { ...STAGE_APPEARANCES[stage], ...(isOnFerry && { icon: 'ferry' }), labelKey: `planner.go.stage.${stage}` };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { PreferencesDialog } from '../../components/planner/form/PreferencesDialog';
import { Chip } from '../../components/ui/Chip';
import { useJourneyPreferences } from '../../hooks/useJourneyPreferences';
import { useTextFormat } from '../../hooks/useTextFormat';
import { setJourneyPreferences } from '../../store/journeyPreferencesSlice';
import { joinDetails } from '../../utils/journey/describeJourney';

/** Names the rider's journey preferences, and opens their dialog. */
export function PreferencesChip() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const preferences = useJourneyPreferences();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { pace, stepFree } = preferences;
  const showsPace = pace !== 'normal' || !stepFree;
  const label = joinDetails([
    showsPace && t(`planner.preferences.paceSummary.${pace}`),
    stepFree && t('stop.stepFree'),
  ]);

  return (
    <>
      <Chip
        icon={stepFree ? 'wheelchair' : 'settings'}
        label={label}
        aria-label={`${t('planner.preferences.title')}: ${label}`}
        onPress={() => setIsDialogVisible(true)}
      />
      <PreferencesDialog
        isVisible={isDialogVisible}
        preferences={preferences}
        onChange={(changes) => dispatch(setJourneyPreferences(changes))}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

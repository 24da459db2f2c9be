import { IconButton } from '../../../components/ui/IconButton';
import { useToast } from '../../../components/ui/Toast';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { shareText } from '../../../services/shareText';
import { formatJourneyText } from '../../../utils/journey/formatJourneyText';

export function ShareButton({ option, destination }) {
  const format = useTextFormat();
  const { t } = format;
  const showToast = useToast();

  async function handlePress() {
    try {
      const outcome = await shareText(formatJourneyText(option, destination, format));
      if (outcome === 'copied') showToast({ message: t('planner.share.copied') });
    } catch {
      showToast({ message: t('planner.share.failed') });
    }
  }

  return (
    <IconButton icon="share" tone="ink" variant="floating" label={t('planner.itinerary.share')} onPress={handlePress} />
  );
}

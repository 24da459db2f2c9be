import { useToast } from '../../components/ui/Toast';
import { useServices } from '../../hooks/useServices';
import { useTextFormat } from '../../hooks/useTextFormat';
import { playLightHaptic } from '../../services/haptics';
import { useAddPaymentMethodMutation } from '../../store/walletApi';
import { getErrorMessage, isRetryableError } from '../../utils/errors';

/** `addMethod()` presents the payment sheet and saves its token. A failed save is retried without the sheet. */
export function useAddPaymentMethod() {
  const { t } = useTextFormat();
  const { paymentService } = useServices();
  const showToast = useToast();
  const [addPaymentMethod, { isLoading: isAdding }] = useAddPaymentMethodMutation();

  async function saveToken(token) {
    const { error } = await addPaymentMethod(token);
    if (!error) {
      playLightHaptic();
      return;
    }
    const onAction = isRetryableError(error) ? () => saveToken(token) : undefined;
    showToast({ message: getErrorMessage(t, error), actionLabel: t('common.retry'), onAction });
  }

  async function addMethod() {
    try {
      const token = await paymentService.addMethod();
      if (token !== null) await saveToken(token);
    } catch (error) {
      showToast({ message: getErrorMessage(t, error) });
    }
  }

  return { addMethod, isAdding };
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui/Toast';
import { getErrorMessage } from '../utils/errors';

/** Returns `showError({ code })`. */
export function useErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback((error) => showToast({ message: getErrorMessage(t, error) }), [showToast, t]);
}

import { useCallback } from 'react';
import { useToast } from '../components/ui/Toast';
import { getErrorMessage } from '../utils/errors';
import { useTextFormat } from './useTextFormat';

/** Returns `showError({ code })`. */
export function useErrorToast() {
  const { t } = useTextFormat();
  const showToast = useToast();
  return useCallback((error) => showToast({ message: getErrorMessage(t, error) }), [showToast, t]);
}

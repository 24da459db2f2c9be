import { useSelector } from 'react-redux';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { selectUser } from '../../store/sessionSlice';
import { useGetWalletQuery } from '../../store/walletApi';
import { selectWallet } from '../../store/walletSlice';

/** The saved wallet, refreshed on focus. It is null for a guest and until it has loaded once. */
export function useWallet() {
  const isGuest = useSelector(selectUser) === null;
  const wallet = useSelector(selectWallet);
  const { error, isFetching, refetch } = useFreshQuery(useGetWalletQuery(undefined, { skip: isGuest }));
  return { wallet, isGuest, error, isFetching, refetch };
}

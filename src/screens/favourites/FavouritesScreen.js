import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Page } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { refreshFavourites } from '../../store/favouritesSlice';
import { selectUser } from '../../store/sessionSlice';
import { FavouriteList } from './FavouriteList';
import { useFavourites } from './useFavourites';

function NoFavourites({ isSignedIn, onRetry }) {
  const { t } = useTextFormat();
  const openScreen = useOpenScreen();
  const { entries, loadError } = useSelector((state) => state.favourites);

  if (isSignedIn && !entries) {
    if (loadError) return <ErrorState error={loadError} onRetry={onRetry} style={styles.fill} />;
    return (
      <Section>
        <SkeletonRows rowCount={3} />
      </Section>
    );
  }
  return (
    <EmptyState
      icon="heart"
      title={t('favourites.empty')}
      actionLabel={t('favourites.openMap')}
      onAction={() => openScreen('MapHome')}
      style={styles.fill}
    />
  );
}

export function FavouritesScreen() {
  const { t } = useTextFormat();
  const dispatch = useDispatch();
  const uid = useSelector(selectUser)?.uid;
  const isOffline = useIsOffline();
  const items = useFavourites();
  const [isEditing, setIsEditing] = useState(false);

  const refreshList = useCallback(() => {
    if (uid) dispatch(refreshFavourites({ uid }));
  }, [dispatch, uid]);
  useFocusEffect(refreshList);
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  if (items.length === 0) {
    return (
      <Page title={t('common.tabs.favourites')}>
        <NoFavourites isSignedIn={Boolean(uid)} onRetry={refreshList} />
      </Page>
    );
  }
  const editButton = (
    <Button
      label={t(isEditing ? 'favourites.done' : 'favourites.edit')}
      variant="plain"
      isCompact
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Page title={t('common.tabs.favourites')} titleAction={editButton}>
      <FavouriteList items={items} isEditing={isEditing} />
      <Text variant="detail" tone="secondary" isCentred>
        {t(isOffline ? 'favourites.offlineHint' : 'favourites.hint')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

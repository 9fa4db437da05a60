import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FavouriteButtonProps {
  /** The item's name, for screen readers. */
  name: string;
  isFavourite: boolean;
  onChange(isFavourite: boolean): void;
}

export function FavouriteButton({
  name,
  isFavourite,
  onChange,
}: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(
        isFavourite ? 'common.removeFavourite' : 'common.addFavourite',
        { name },
      )}
      style={styles.button}
      onPress={() => onChange(!isFavourite)}
    >
      <Icon
        name={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});

import Star from 'lucide-react-native/icons/star';

import { getErrorMessage } from '../../../api/errorMessages';
import { toggleFavorite, type FavoriteTarget } from '../../../app/favorites/favoriteActions';
import { useIsFavorite } from '../../../app/favorites/useIsFavorite';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';

/** Adds `target` to the favorites or removes it. `name` names it for screen readers. */
export function FavoriteStar({ target, name }: { target: FavoriteTarget; name: string }) {
  const session = useSession();
  const isFavorite = useIsFavorite(target);
  const { showToast } = useFeedback();

  const toggleStar = () =>
    toggleFavorite(session, target).then(
      (isAdded) => showToast(isAdded ? 'Added to Favorites' : 'Removed from Favorites'),
      (error) => showToast(getErrorMessage(error), 'error'),
    );

  return (
    <IconButton
      icon={Star}
      filled={isFavorite}
      color={isFavorite ? 'accent' : 'textMuted'}
      accessibilityLabel={isFavorite ? `Remove ${name} from Favorites` : `Add ${name} to Favorites`}
      onPress={toggleStar}
    />
  );
}

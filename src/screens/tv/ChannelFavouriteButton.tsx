import type { Channel } from '@domivo/domain';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSetChannelFavouriteMutation } from '../../services/endpoints/tvApi';

export function ChannelFavouriteButton({
  channel,
}: {
  channel: Channel;
}): ReactNode {
  const contractId = useContract().id;
  const getErrorMessage = useErrorMessage();
  const [setFavourite] = useSetChannelFavouriteMutation();
  return (
    <FavouriteButton
      name={channel.name}
      isFavourite={channel.favourite}
      onChange={favourite =>
        setFavourite({ contractId, channelId: channel.id, favourite })
          .unwrap()
          .catch(error => showToast('error', getErrorMessage(error)))
      }
    />
  );
}

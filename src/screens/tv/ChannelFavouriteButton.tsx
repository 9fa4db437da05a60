import type { Channel } from '@domivo/domain';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { useContract } from '../../hooks/useAccount';
import { useResultToast } from '../../hooks/useResultToast';
import { useSetChannelFavouriteMutation } from '../../services/endpoints/tvApi';

export function ChannelFavouriteButton({
  channel,
}: {
  channel: Channel;
}): ReactNode {
  const contractId = useContract().id;
  const showResult = useResultToast();
  const [setFavourite] = useSetChannelFavouriteMutation();
  return (
    <FavouriteButton
      name={channel.name}
      isFavourite={channel.favourite}
      onChange={async favourite =>
        showResult(
          await setFavourite({ contractId, channelId: channel.id, favourite }),
        )
      }
    />
  );
}

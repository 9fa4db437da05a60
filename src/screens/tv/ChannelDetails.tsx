import type { Channel } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import type { Playback } from '../../components/player/Playback';
import { usePositionSelector } from '../../components/player/usePlayback';
import { QueryState } from '../../components/QueryState';
import { useContract } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatter } from '../../hooks/useFormatter';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetProgrammesQuery } from '../../services/endpoints/tvApi';
import { ChannelFavouriteButton } from './ChannelFavouriteButton';
import { ChannelLogo } from './ChannelLogo';
import { DayGuide } from './DayGuide';
import { EpgStrip } from './EpgStrip';
import { findProgrammeAt, GUIDE_CLOCK_INTERVAL_MS } from './programmeTiming';

/** After a seek, drawing the guide must not delay the first frame. */
const GUIDE_DELAY_MS = 300;

/** What lies below the player: the programme on screen and the channel's guide. */
export function ChannelDetails({
  channel,
  playback,
}: {
  channel: Channel;
  playback: Playback;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const query = useGetProgrammesQuery({
    contractId: useContract().id,
    channelId: channel.id,
  });
  const programmes = query.currentData?.items ?? [];
  const programme = usePositionSelector(playback, positionMs =>
    findProgrammeAt(programmes, positionMs),
  );
  const nowMs = useServerTime(GUIDE_CLOCK_INTERVAL_MS);
  const playingProgramme = useDebouncedValue(programme, GUIDE_DELAY_MS);
  const guideProps = { programmes, playingProgramme, playback, nowMs };

  return (
    <DayGuide {...guideProps}>
      <Column gap="md">
        <Row>
          <ChannelLogo channel={channel} />
          <Column isFlexible>
            <AppText role="heading" variant="cardTitle">
              {programme?.title ?? channel.name}
            </AppText>
            {programme && (
              <AppText color="muted">{`${channel.name} · ${formatTime(programme.startsAt)}–\u2060${formatTime(programme.endsAt)}`}</AppText>
            )}
          </Column>
          <ChannelFavouriteButton channel={channel} />
        </Row>
        {programme && (
          <Button
            label={t('tv.watchFromStart')}
            variant="secondary"
            isSmall
            onPress={() => playback.seekTo(Date.parse(programme.startsAt))}
          />
        )}
      </Column>
      <QueryState
        query={query}
        emptyState={{
          isEmpty: programmes.length === 0,
          icon: 'television-guide',
          title: t('tv.noGuideTitle'),
          message: t('tv.noGuideMessage'),
        }}
      >
        {() => (
          <>
            <EpgStrip {...guideProps} />
            {programme?.description ? (
              <AppText color="muted">{programme.description}</AppText>
            ) : null}
          </>
        )}
      </QueryState>
    </DayGuide>
  );
}

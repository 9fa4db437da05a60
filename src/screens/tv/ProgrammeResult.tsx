import type { Channel, Programme } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { Column } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { AvailabilityLabel } from './AvailabilityLabel';
import { ChannelLogo } from './ChannelLogo';
import { getAvailability, isPlayable } from './programmeTiming';

interface ProgrammeResultProps {
  programme: Programme;
  channel: Channel;
  nowMs: number;
}

export function ProgrammeResult({
  programme,
  channel,
  nowMs,
}: ProgrammeResultProps): ReactNode {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const availability = getAvailability(programme, nowMs);
  return (
    <CardButton
      disabled={!isPlayable(availability)}
      onPress={() =>
        navigation.navigate('Channel', {
          channelId: channel.id,
          startMs:
            availability === 'recorded'
              ? Date.parse(programme.startsAt)
              : undefined,
        })
      }
    >
      <ChannelLogo channel={channel} />
      <Column isFlexible gap="xs">
        <AppText variant="rowTitle">{programme.title}</AppText>
        <AppText color="muted">{`${channel.name} · ${formatDateTime(programme.startsAt)}`}</AppText>
        <AvailabilityLabel status={availability} />
      </Column>
    </CardButton>
  );
}

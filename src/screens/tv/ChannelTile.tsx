import { type Channel, type Period, toTimeRange } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { ChannelFavouriteButton } from './ChannelFavouriteButton';
import { ChannelLogo } from './ChannelLogo';
import { findProgrammeAt } from './programmeTiming';

function ProgrammeProgress({
  programme,
  nowMs,
}: {
  programme: Period;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { startMs, endMs } = toTimeRange(programme);
  return (
    <Row gap="sm" style={styles.progress}>
      <Column isFlexible>
        <ProgressBar fraction={(nowMs - startMs) / (endMs - startMs)} />
      </Column>
      <AppText variant="caption" color="muted">
        {t('tv.until', { time: formatTime(endMs) })}
      </AppText>
    </Row>
  );
}

export const ChannelTile = memo(function ChannelTileContent({
  channel,
  nowMs,
}: {
  channel: Channel;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programme = findProgrammeAt(channel.programmes, nowMs);
  return (
    <View style={styles.cell}>
      <CardButton
        style={styles.card}
        onPress={() =>
          navigation.navigate('Channel', { channelId: channel.id })
        }
      >
        <Row gap="sm">
          <ChannelLogo channel={channel} />
          <AppText variant="chip" color="muted">
            {channel.number}
          </AppText>
        </Row>
        <Column>
          <AppText variant="rowTitle" numberOfLines={2}>
            {channel.name}
          </AppText>
          <AppText color="muted" numberOfLines={2}>
            {programme?.title ?? t('tv.noProgramme')}
          </AppText>
        </Column>
        {programme && <ProgrammeProgress programme={programme} nowMs={nowMs} />}
      </CardButton>
      <View style={styles.favourite}>
        <ChannelFavouriteButton channel={channel} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  favourite: { position: 'absolute', top: 0, right: 0 },
  progress: { marginTop: 'auto' },
});

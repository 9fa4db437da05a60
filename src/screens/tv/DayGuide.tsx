import {
  GUIDE_FUTURE_DAY_COUNT,
  intersectRanges,
  MINUTE_MS,
  toTimeRange,
  TV_ARCHIVE_HOURS,
} from '@domivo/domain';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useScrollProps } from '../../components/screen/useScrollProps';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { type GuideProps, ProgrammeCard } from './ProgrammeCard';
import { getDayRange } from './programmeTiming';

const PAST_DAY_COUNT = TV_ARCHIVE_HOURS / 24;
const NEAR_DAY_KEYS = ['tv.yesterday', 'tv.today', 'tv.tomorrow'] as const;

/** A scrolling list of one day's programmes, below `children`. */
export function DayGuide({
  programmes,
  playingProgramme,
  children,
  ...cardProps
}: PropsWithChildren<GuideProps>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const scrollProps = useScrollProps({ gap: SPACING.sm, hasFooter: false });
  const [dayOffset, setDayOffset] = useState(0);
  const day = getDayRange(cardProps.nowMs, dayOffset);
  const dayProgrammes = programmes.filter(
    programme => intersectRanges([toTimeRange(programme)], day).length > 0,
  );
  const wallClockMs =
    day.startMs - new Date(day.startMs).getTimezoneOffset() * MINUTE_MS;
  const date = formatDate(new Date(wallClockMs).toISOString().slice(0, 10));
  const nearDayKey = NEAR_DAY_KEYS[dayOffset + 1];

  const dayPager = (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <SectionTitle title={t('tv.guide')} />
          <AppText aria-live="polite" color="muted">
            {nearDayKey ? t(nearDayKey, { date }) : date}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('tv.previousDay')}
          isDisabled={dayOffset <= -PAST_DAY_COUNT}
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('tv.nextDay')}
          isDisabled={dayOffset >= GUIDE_FUTURE_DAY_COUNT}
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </Row>
      {dayProgrammes.length === 0 && (
        <AppText color="muted">{t('tv.emptyDay')}</AppText>
      )}
    </Column>
  );

  return (
    <FlatList
      {...scrollProps}
      data={dayProgrammes}
      keyExtractor={({ startsAt }) => startsAt}
      renderItem={({ item }) => (
        <ProgrammeCard
          {...cardProps}
          programme={item}
          isPlaying={item === playingProgramme}
        />
      )}
      ListHeaderComponent={
        <Column gap="lg">
          {children}
          {programmes.length > 0 && dayPager}
        </Column>
      }
    />
  );
}

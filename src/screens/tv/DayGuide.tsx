import {
  GUIDE_FUTURE_DAY_COUNT,
  intersectRanges,
  MINUTE_MS,
  toTimeRange,
  TV_ARCHIVE_HOURS,
} from '@domivo/domain';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useFormatter } from '../../hooks/useFormatter';
import { type GuideProps, ProgrammeCard } from './ProgrammeCard';
import { getDayRange } from './programmeTiming';

const PAST_DAY_COUNT = TV_ARCHIVE_HOURS / 24;
const NEAR_DAY_KEYS = ['tv.yesterday', 'tv.today', 'tv.tomorrow'] as const;

/** One day's programmes, with arrows to the other days. */
export const DayGuide = memo(function DayGuideContent({
  programmes,
  playingProgramme,
  ...cardProps
}: GuideProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [dayOffset, setDayOffset] = useState(0);
  const day = getDayRange(cardProps.nowMs, dayOffset);
  const dayProgrammes = programmes.filter(
    programme => intersectRanges([toTimeRange(programme)], day).length > 0,
  );
  const wallClockMs =
    day.startMs - new Date(day.startMs).getTimezoneOffset() * MINUTE_MS;
  const date = formatDate(new Date(wallClockMs).toISOString().slice(0, 10));
  const nearDayKey = NEAR_DAY_KEYS[dayOffset + 1];

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText role="heading" variant="cardTitle">
            {t('tv.guide')}
          </AppText>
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
      {dayProgrammes.map(programme => (
        <ProgrammeCard
          key={programme.startsAt}
          {...cardProps}
          programme={programme}
          isPlaying={programme === playingProgramme}
        />
      ))}
      {dayProgrammes.length === 0 && (
        <AppText color="muted">{t('tv.emptyDay')}</AppText>
      )}
    </Column>
  );
});

import {
  type Camera,
  getClipDurationError,
  getRecordedSeconds,
  MAX_CLIP_DURATION_SECONDS,
  MIN_CLIP_DURATION_SECONDS,
  type TimeRange,
} from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import type { Playback } from '../../components/player/Playback';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ArchiveTimeField } from '../cameras/ArchiveTimeField';
import { PlayerPanel } from '../cameras/PlayerPanel';
import { useClipRangeFactory } from './useClipRangeFactory';
import { useQueueDownload } from './useDownloads';
import { useDurationLabel } from './useDurationLabel';

const PRESET_SECONDS = [
  MIN_CLIP_DURATION_SECONDS,
  60,
  300,
  MAX_CLIP_DURATION_SECONDS,
];

const EDGES = [
  {
    key: 'startMs',
    labelKey: 'clips.from',
    icon: 'contain-start',
    markKey: 'clips.startHere',
  },
  {
    key: 'endMs',
    labelKey: 'clips.to',
    icon: 'contain-end',
    markKey: 'clips.endHere',
  },
] as const;

interface ClipEditorProps {
  camera: Camera;
  playback: Playback;
  recordedRanges: TimeRange[] | undefined;
  selection: TimeRange;
  onChange(selection: TimeRange): void;
  onClose(): void;
}

/** Says why it is disabled. Without `recordedRanges`, the server finds the gaps. */
function DownloadButton({
  camera,
  recordedRanges,
  selection,
  onClose,
}: ClipEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDurationLabel = useDurationLabel();
  const queueDownload = useQueueDownload(camera);
  const durationError = getClipDurationError(selection);
  const recordedSeconds = getRecordedSeconds(
    recordedRanges ?? [selection],
    selection,
  );
  const isValid = !durationError && recordedSeconds > 0;
  const hasGap = recordedSeconds * 1000 < selection.endMs - selection.startMs;

  return (
    <>
      {isValid && hasGap && (
        <Notice tone="warning" message={t('clips.gapNotice')} />
      )}
      <Button
        label={
          isValid
            ? t('clips.download', {
                duration: getDurationLabel(recordedSeconds),
              })
            : t(
                durationError
                  ? `inputErrors.${durationError}`
                  : 'errors.no_recording',
              )
        }
        isDisabled={!isValid}
        onPress={() => {
          queueDownload(selection, recordedSeconds);
          onClose();
          navigation.navigate('Downloads');
        }}
      />
    </>
  );
}

export function ClipEditor(props: ClipEditorProps): ReactNode {
  const { camera, playback, selection, onChange, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getDurationLabel = useDurationLabel();
  const createClipRange = useClipRangeFactory();
  const [isEndChosen, setIsEndChosen] = useState(false);
  const durationMs = selection.endMs - selection.startMs;

  /** The end follows the start until the user chooses it. */
  function moveEdge(key: keyof TimeRange, timeMs: number): void {
    if (key === 'startMs' && !isEndChosen) {
      onChange(createClipRange(timeMs, durationMs));
    } else {
      setIsEndChosen(true);
      onChange({ ...selection, [key]: Math.floor(timeMs / 1000) * 1000 });
    }
  }

  return (
    <PlayerPanel footer={<DownloadButton {...props} />}>
      <Row style={styles.titleRow}>
        <AppText role="heading" variant="dialogTitle">
          {t('clips.editorTitle')}
        </AppText>
        <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
      </Row>
      <View role="radiogroup" aria-label={t('clips.length')}>
        <Grid columnCount={PRESET_SECONDS.length} gap="sm">
          {PRESET_SECONDS.map(seconds => {
            const isSelected = seconds * 1000 === durationMs;
            return (
              <Touchable
                key={seconds}
                role="radio"
                aria-checked={isSelected}
                style={[
                  styles.preset,
                  {
                    borderColor: isSelected ? colors.primary : colors.border,
                    backgroundColor: isSelected
                      ? colors.primaryTint
                      : colors.card,
                  },
                ]}
                onPress={() => {
                  setIsEndChosen(false);
                  onChange(createClipRange(selection.startMs, seconds * 1000));
                }}
              >
                <AppText
                  variant="label"
                  color={isSelected ? 'primary' : 'text'}
                  isCentered
                >
                  {getDurationLabel(seconds)}
                </AppText>
              </Touchable>
            );
          })}
        </Grid>
      </View>
      {EDGES.map(({ key, labelKey, icon, markKey }) => (
        <Row key={key} style={styles.edgeRow}>
          <Column isFlexible>
            <ArchiveTimeField
              label={t(labelKey)}
              retentionDays={camera.retentionDays}
              timeMs={selection[key]}
              onChange={timeMs => moveEdge(key, timeMs)}
            />
          </Column>
          <View style={styles.markButton}>
            <IconButton
              icon={icon}
              label={t(markKey)}
              onPress={() => moveEdge(key, playback.getPositionMs())}
            />
          </View>
        </Row>
      ))}
      <AppText variant="caption" color="muted">
        {t('clips.markHint')}
      </AppText>
    </PlayerPanel>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  preset: { borderWidth: 1, borderRadius: RADIUS.sm },
  edgeRow: { alignItems: 'flex-end' },
  markButton: { paddingBottom: SPACING.xs },
});

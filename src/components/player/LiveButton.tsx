import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { StatusChip } from '../StatusChip';
import type { Playback } from './Playback';
import { usePlaybackState } from './usePlayback';

/** Says that the picture is live, or returns to the live picture. */
export function LiveButton({ playback }: { playback: Playback }): ReactNode {
  const { t } = useTranslation();
  return usePlaybackState(playback).isLive ? (
    <StatusChip label={t('player.live')} tone="error" />
  ) : (
    <Button
      label={t('player.backToLive')}
      variant="secondary"
      isSmall
      onPress={playback.goLive}
    />
  );
}

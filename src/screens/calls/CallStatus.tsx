import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { formatDuration } from '../../utils/formatter';
import type { CallView } from './CallSession';

function CallTimer(): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return <StatusChip tone="success" label={formatDuration(elapsedSeconds)} />;
}

export function CallStatus({ phase }: Pick<CallView, 'phase'>): ReactNode {
  const { t } = useTranslation();
  return phase === 'connected' ? (
    <CallTimer />
  ) : (
    <StatusChip tone="primary" label={t(`calls.${phase}`)} />
  );
}

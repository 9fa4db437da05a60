import type { DoorLogEntry } from '@domivo/domain';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { describeEntry } from './entryDescription';

export const DoorLogRow = memo(
  ({ entry }: { entry: DoorLogEntry }): ReactNode => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const time = useFormatter().formatDateTime(entry.at);
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const [failedUrl, setFailedUrl] = useState<string>();
    const { status, details, ...cardProps } = describeEntry(t, entry);
    const snapshotUrl =
      entry.kind === 'call' && entry.snapshotUrl !== failedUrl
        ? entry.snapshotUrl
        : null;

    return (
      <>
        <ListCard
          {...cardProps}
          iconSize="medium"
          subtitle={time}
          caption={details.filter(Boolean).join('\n')}
          accessory={<StatusChip tone={cardProps.tone} label={status} />}
          thumbnail={
            snapshotUrl ? (
              <Image
                aria-label={t('doorLog.snapshot')}
                source={{ uri: snapshotUrl }}
                resizeMethod="resize"
                style={[
                  styles.thumbnail,
                  { backgroundColor: colors.mutedTint },
                ]}
                onError={() => setFailedUrl(snapshotUrl)}
              />
            ) : undefined
          }
          onPress={snapshotUrl ? () => setIsViewerOpen(true) : undefined}
        />
        {isViewerOpen && snapshotUrl ? (
          <PhotoViewer
            title={`${cardProps.title} · ${time}`}
            urls={[snapshotUrl]}
            index={0}
            onClose={() => setIsViewerOpen(false)}
          />
        ) : null}
      </>
    );
  },
);

const styles = StyleSheet.create({
  thumbnail: { width: 50, height: 50, borderRadius: RADIUS.md },
});

import {
  NOTIFICATION_TOPICS,
  type NotificationSettings,
  type NotificationTopic,
} from '@domivo/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { SectionCard } from '../../components/SectionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateNotificationSettingsMutation } from '../../services/endpoints/profileApi';

export function NotificationToggles({
  settings,
}: {
  settings: NotificationSettings;
}): ReactNode {
  const { t } = useTranslation();
  const showResult = useResultToast();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  async function saveTopic(
    topic: NotificationTopic,
    isOn: boolean,
  ): Promise<void> {
    showResult(await updateSettings({ [topic]: isOn }));
  }

  return (
    <SectionCard>
      {NOTIFICATION_TOPICS.map((topic, index) => (
        <Fragment key={topic}>
          {index > 0 && <Divider />}
          <SwitchRow
            label={t(`profile.topics.${topic}.label`)}
            description={t(`profile.topics.${topic}.description`)}
            isOn={settings[topic]}
            onChange={isOn => saveTopic(topic, isOn)}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}

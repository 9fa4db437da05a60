import { KNOWN_TOPICS, type RequestEntry } from '@domivo/domain';
import type { TFunction } from 'i18next';

export function getTopicLabel(t: TFunction, topic: string): string {
  const knownTopic = KNOWN_TOPICS.find(name => name === topic);
  return knownTopic ? t(`requests.topics.${knownTopic}`) : topic;
}

export function getRequestTitle(
  t: TFunction,
  { type, topic, action, previousTariffName }: RequestEntry,
): string {
  if (previousTariffName) {
    return t('tariffChange.requestTitle');
  }
  if (action) {
    return t(`requests.actions.${action}`);
  }
  return topic ? getTopicLabel(t, topic) : t(`requests.types.${type}`);
}

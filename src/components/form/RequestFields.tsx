import { type KNOWN_TOPICS, TICKET_TEXT_RULES } from '@domivo/domain';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultilineField } from './MultilineField';
import { PhotoField } from './PhotoField';
import { SelectField } from './SelectField';

interface RequestValues {
  topic: string;
  text: string;
  photoUrls?: string[];
}

interface FieldTexts {
  label: string;
  placeholder: string;
}

interface RequestFieldsProps<Input extends RequestValues, Output> {
  control: Control<Input, unknown, Output>;
  topics: readonly (typeof KNOWN_TOPICS)[number][];
  topicField: FieldTexts;
  textField: FieldTexts;
  /** See PhotoField. */
  onPendingChange(hasPendingPhotos: boolean): void;
}

/** The topic, the text and the photos of a ticket or a management request. */
export function RequestFields<Input extends RequestValues, Output>({
  control,
  topics,
  topicField,
  textField,
  onPendingChange,
}: RequestFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        {...topicField}
        control={control}
        name={'topic' as Path<Input>}
        options={topics.map(value => ({
          value,
          label: t(`requests.topics.${value}`),
        }))}
      />
      <MultilineField
        {...textField}
        control={control}
        name={'text' as Path<Input>}
        rules={TICKET_TEXT_RULES}
      />
      <PhotoField
        control={control}
        name={'photoUrls' as Path<Input>}
        label={t('photos.label')}
        onPendingChange={onPendingChange}
      />
    </>
  );
}

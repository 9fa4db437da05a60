import { LANGUAGES, TICKET_TOPICS } from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  NumberInput,
  TextField,
  TextInput,
  type TextInputProps,
  useLocaleState,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import { EnumField } from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { SettingsPage } from '../../components/SettingsPage';

const TOPIC_PROPS = { source: 'topic', labelPrefix: 'requests.topics' };

/** One required input for each language. */
function LocalizedInput({ source, ...inputProps }: TextInputProps): ReactNode {
  const translate = useTranslate();
  const label = translate(`resources.${useResourceContext()}.fields.${source}`);
  return LANGUAGES.map(language => (
    <TextInput
      key={language}
      source={`${source}.${language}`}
      label={translate(`help.labels.${language}`, { label })}
      isRequired
      {...inputProps}
    />
  ));
}

function LocalizedField({ source }: { source: string }): ReactNode {
  const [language] = useLocaleState();
  return <TextField source={`${source}.${language}`} />;
}

const POSITION_INPUT = (
  <NumberInput
    source="position"
    defaultValue={100}
    helperText="help.positionHint"
    isRequired
  />
);

const FAQ_INPUTS = (
  <>
    <EnumInput {...TOPIC_PROPS} values={TICKET_TOPICS} isRequired />
    <LocalizedInput source="question" />
    <LocalizedInput source="answer" multiline minRows={3} />
    {POSITION_INPUT}
  </>
);

const FAQ_FILTERS = [
  SEARCH_FILTER,
  <EnumInput key="topic" {...TOPIC_PROPS} values={TICKET_TOPICS} alwaysOn />,
];

export const FAQ_PAGES = {
  list: (
    <ListPage filters={FAQ_FILTERS}>
      <Column source="question" field={LocalizedField} />
      <Column source="topic">
        <EnumField {...TOPIC_PROPS} />
      </Column>
      <Column source="position" align="right" />
    </ListPage>
  ),
  create: <CreatePage>{FAQ_INPUTS}</CreatePage>,
  edit: <EditPage isDeletable>{FAQ_INPUTS}</EditPage>,
};

const CONTACT_INPUTS = (
  <>
    <LocalizedInput source="name" />
    <TextInput source="phone" type="tel" isRequired />
    <LocalizedInput source="hours" />
    {POSITION_INPUT}
  </>
);

export const CONTACT_PAGES = {
  list: (
    <ListPage>
      <Column source="name" field={LocalizedField} />
      <Column source="phone" />
      <Column source="hours" field={LocalizedField} />
      <Column source="position" align="right" />
    </ListPage>
  ),
  create: <CreatePage>{CONTACT_INPUTS}</CreatePage>,
  edit: <EditPage isDeletable>{CONTACT_INPUTS}</EditPage>,
};

export function PrivacyPolicyPage(): ReactNode {
  return (
    <SettingsPage>
      <LocalizedInput
        source="text"
        multiline
        minRows={8}
        maxRows={16}
        helperText="help.policyHint"
      />
    </SettingsPage>
  );
}

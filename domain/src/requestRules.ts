import type { TextRules } from './input/text';

export const REQUEST_TYPES = [
  'service',
  'ticket',
  'management',
  'building_connection',
] as const;

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

/** The first four are those of every type except `ticket`. */
export const REQUEST_STATUSES = [
  'new',
  'in_progress',
  'done',
  'rejected',
  ...TICKET_STATUSES,
] as const;

export type RequestType = (typeof REQUEST_TYPES)[number];
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The statuses that can follow each status. */
export const REQUEST_TRANSITIONS: Record<RequestStatus, RequestStatus[]> = {
  new: ['in_progress', 'done', 'rejected'],
  in_progress: ['done', 'rejected'],
  done: [],
  rejected: [],
  open: ['answered', 'closed'],
  answered: ['open', 'closed'],
  closed: ['open', 'answered'],
};

export const SERVICE_ACTIONS = ['connect', 'suspend'] as const;
export const REPLY_CHANNELS = ['chat', 'call', 'sms'] as const;

/** The topics that the support form offers. The API accepts any text. */
export const TICKET_TOPICS = [
  'internet',
  'tv',
  'cameras',
  'access',
  'billing',
  'other',
] as const;

/** A ticket with this topic is private to its author, who has at most one. */
export const DATA_DELETION_TOPIC = 'data_deletion';

/** The topics of a request to the management company. */
export const MANAGEMENT_TOPICS = [
  'plumbing',
  'electrical',
  'heating',
  'lift',
  'cleaning',
  'grounds',
  'other',
] as const;

/** The topics that clients translate. Any other is shown as it is. */
export const KNOWN_TOPICS = [
  ...TICKET_TOPICS,
  ...MANAGEMENT_TOPICS,
  DATA_DELETION_TOPIC,
] as const;

export const TICKET_TEXT_RULES: TextRules = {
  minLength: 10,
  maxLength: 2000,
  isMultiline: true,
};
export const TICKET_REPLY_RULES: TextRules = {
  ...TICKET_TEXT_RULES,
  minLength: 1,
};
/** Also the rules of a status change's reason. */
export const REQUEST_COMMENT_RULES: TextRules = {
  minLength: 0,
  maxLength: 500,
  isMultiline: true,
};

export const REQUEST_PAGE_SIZE = 10;

export type ServiceAction = (typeof SERVICE_ACTIONS)[number];
export type ReplyChannel = (typeof REPLY_CHANNELS)[number];
export type TicketTopic = (typeof TICKET_TOPICS)[number];

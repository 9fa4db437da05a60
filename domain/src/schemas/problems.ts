import { z } from 'zod';
import { INPUT_ERROR_CODES } from '../input/text';

/** Every error code of the API, with its HTTP status. */
export const PROBLEM_STATUSES = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_redirect_uri: 400,
  /** The SMS code is wrong, expired, used or out of attempts. */
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  membership_required: 403,
  service_suspended: 403,
  service_not_connected: 403,
  not_found: 404,
  /** The serial is unknown or foreign, or its verification code is wrong. */
  camera_not_found: 404,
  camera_already_added: 409,
  card_required: 409,
  message_already_sent: 409,
  outage_ended: 409,
  offer_ended: 409,
  household_limit_reached: 409,
  pass_limit_reached: 409,
  complex_pass_limit_reached: 409,
  passes_unavailable: 409,
  pass_not_valid: 409,
  call_not_ringing: 409,
  building_not_connected: 409,
  reading_jump_unconfirmed: 409,
  reading_not_correctable: 409,
  phone_sign_in_required: 409,
  already_exists: 409,
  record_in_use: 409,
  contract_has_cameras: 409,
  last_admin: 409,
  credit_not_resendable: 409,
  contract_closed: 409,
  request_in_progress: 409,
  already_requested: 409,
  request_status_changed: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  photo_resolution_too_high: 413,
  photo_unsupported: 415,
  unsupported_media_type: 415,
  idempotency_key_reused: 422,
  no_recording: 422,
  app_update_required: 426,
  too_many_requests: 429,
  clip_queue_full: 429,
  clip_limit_reached: 429,
  /** A code was sent within the resend interval and is still valid. */
  code_already_sent: 429,
  internal_error: 500,
  sms_unavailable: 503,
  call_preview_unavailable: 503,
  payment_gateway_unavailable: 503,
  media_unavailable: 503,
  service_unavailable: 503,
  server_overloaded: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

const fieldErrorSchema = z.object({
  field: z.string(),
  code: z.enum(INPUT_ERROR_CODES),
});

/** Every released app parses this part of a problem, so it never changes. */
export const versionRefusalSchema = z.object({
  code: z.literal('app_update_required'),
  storeUrls: z.object({ android: z.string(), ios: z.string() }),
});

/** An RFC 9457 problem document. `detail` is for programmers. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]),
  detail: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
  retryAfterSeconds: z.int().optional(),
  storeUrls: versionRefusalSchema.shape.storeUrls.optional(),
});

export type StoreUrls = z.output<typeof versionRefusalSchema>['storeUrls'];
export type FieldError = z.output<typeof fieldErrorSchema>;
export type Problem = z.output<typeof problemSchema>;

import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type AssistantRequest = Schemas['AssistantRequest'];
export type AssistantResponse = Schemas['AssistantResponse'];
export type AuthSession = Schemas['AuthSession'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type KeyBundle = Schemas['KeyBundle'];
export type PullResponse = Schemas['PullResponse'];
export type PushEnvelope = Schemas['PushEnvelope'];
export type PushResponse = Schemas['PushResponse'];
export type StoredEnvelope = Schemas['StoredEnvelope'];

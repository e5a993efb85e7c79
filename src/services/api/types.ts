import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Change = Schemas['PushRequest']['changes'][number];
export type TemplateUpsert = Schemas['TemplateUpsert'];
export type ChangeResult = Schemas['ChangeResult'];
export type RejectionCode = Schemas['RejectionCode'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type VerifyResponse = Schemas['VerifyResponse'];
export type ErrorResponse = Schemas['ErrorResponse'];

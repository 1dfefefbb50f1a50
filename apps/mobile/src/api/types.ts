import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type SignInResult = Schemas['SignInResult'];
export type Plan = Schemas['Plan'];
export type PlanLimits = Schemas['PlanLimits'];
export type LimitName = Schemas['LimitName'];
export type Usage = Schemas['Usage'];
export type CrashReportRequest = Schemas['CrashReportRequest'];

export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];

export type LanguageInfo = Schemas['LanguageInfo'];
export type Tone = Schemas['Tone'];
export type EngineName = Schemas['EngineName'];
export type EngineOutput = Schemas['EngineOutput'];
export type EngineErrorCategory = Schemas['EngineErrorCategory'];
export type TranslateRequest = Schemas['TranslateRequest'];
export type TranslationJob = Schemas['TranslationJob'];
export type TranslationResult = Schemas['TranslationResult'];
export type EngineMode = TranslationJob['engineMode'];
export type ChosenEngine = TranslationResult['chosenEngine'];
export type BackTranslation = Schemas['BackTranslation'];
export type BackTranslationRequest = Schemas['BackTranslationRequest'];

export type DocumentJob = Schemas['Document'];
export type DocumentOutput = Schemas['DocumentOutput'];
export type DocumentStatus = Schemas['DocumentStatus'];

export type GlossaryTerm = Schemas['GlossaryTerm'];
export type TargetPreset = Schemas['TargetPreset'];
export type SyncPage = Schemas['SyncPage'];
export type SyncChange = SyncPage['changes'][number];
export type SyncPushResult = Schemas['SyncPushResult'];

export type EventsAuthentication = Schemas['EventsAuthentication'];
export type ServerEvent =
  | Schemas['ReadyEvent']
  | Schemas['DraftEvent']
  | Schemas['ResultEvent']
  | Schemas['DocumentProgressEvent']
  | Schemas['SyncChangedEvent'];

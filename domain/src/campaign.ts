export * from './campaignDocuments';
export * from './campaignDraft';
export * from './campaignInput';
export * from './campaignMessage';
export * from './mailto';

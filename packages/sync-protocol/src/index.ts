import * as z from 'zod/mini';

export const MAX_BODY_BYTES = 4096;
export const DEVICE_TOKEN_BYTES = 32;

export const SYNC_KEYS = ['prefs', 'continue'] as const;
export type SyncKey = (typeof SYNC_KEYS)[number];

// No synced field accepts free text, so a note or a name cannot be stored even by a faulty client.
export const preferencesSchema = z.strictObject({
  onDeviceAnswers: z.boolean(),
  colorScheme: z.enum(['system', 'light', 'dark']),
  isCueSoundOn: z.boolean(),
  dayStartHour: z.int().check(z.gte(0), z.lte(4)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const continueNoteSchema = z.strictObject({
  tab: z.enum(['You', 'Do', 'Record', 'Ask', 'More']),
  lastPhotoId: z.nullable(z.uuid()),
  updatedAt: z.iso.datetime({ precision: 3 }),
});
export type ContinueNote = z.infer<typeof continueNoteSchema>;

export interface SyncValues {
  prefs: Preferences;
  continue: ContinueNote;
}

export const syncValueSchemas: { [Key in SyncKey]: z.ZodMiniType<SyncValues[Key]> } = {
  prefs: preferencesSchema,
  continue: continueNoteSchema,
};

/** `DEVICE_TOKEN_BYTES` random bytes as lowercase hexadecimal. */
export const deviceTokenSchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export const linkRequestSchema = z.strictObject({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().check(z.minLength(1)),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type IdentityProviderName = LinkRequest['provider'];

export const syncPaths = {
  device: '/v1/device',
  link: '/v1/device/link',
  account: '/v1/account',
  prefs: '/v1/values/prefs',
  continue: '/v1/values/continue',
} as const;

/**
 * Returns the text whose SHA-256, in hexadecimal, is the sign-in nonce. The prefix makes the nonce,
 * which the identity provider sees, differ from the token hash that the server stores.
 */
export function getRawNonce(deviceToken: string): string {
  return `sign-in-nonce:${deviceToken}`;
}

import { z } from 'zod';
import { audioSchema, idSchema, qualitySchema, textSchema, timeZoneSchema } from './common';
import { endpoint } from './endpoint';

export const MINIMUM_AGE = 13;
export const MINIMUM_GENRES = 3;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as name@example.com.'));
export const passwordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const newcomerSchema = z.object({
  username: z
    .string()
    .trim()
    .regex(/^\w{3,20}$/, 'Use 3 to 20 letters, digits or underscores.'),
  birthYear: z.int('Enter the year you were born, such as 2001.').min(1900, 'Enter all four digits.'),
  ageConfirmed: z.boolean().refine(Boolean, `Confirm that you are ${MINIMUM_AGE} or over.`),
  timezone: timeZoneSchema.optional(),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

export const signUpSchema = newcomerSchema.extend({ email: emailSchema, password: passwordSchema });
export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(200),
});

/** `currentPassword` is needed only where the account has one. */
export const newPasswordSchema = z.object({
  currentPassword: z.string().max(200).optional(),
  password: passwordSchema,
});

export const themeSchema = z.enum(['light', 'dark', 'system']);
export type ThemeChoice = z.infer<typeof themeSchema>;

/** Choices that follow the account from device to device. */
export const preferencesSchema = z.object({
  theme: themeSchema,
  timezone: timeZoneSchema,
  audio: audioSchema,
  quality: qualitySchema,
  /** A track's `lang`, `off`, or null until the viewer chooses. */
  subtitleLang: textSchema(40).nullable(),
  genres: z
    .array(textSchema(60).min(1))
    .min(MINIMUM_GENRES, `Pick at least ${MINIMUM_GENRES} genres.`)
    .max(100),
  episodeAlerts: z.boolean(),
  chatAlerts: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** What other members may see of a user. */
export const memberSchema = z.object({
  id: idSchema,
  username: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const accountSchema = z.object({
  ...memberSchema.shape,
  ...preferencesSchema.shape,
  timezone: z.string(),
  /** Empty until onboarding is done. */
  genres: z.array(z.string()),
  email: z.string(),
  role: z.enum(['user', 'staff']),
  hasPassword: z.boolean(),
  xp: z.int(),
  level: z.int(),
  streakDays: z.int(),
  lastWatchDate: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: accountSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

const publicAuth = { method: 'POST', access: 'public', rate: 'auth' } as const;
const refreshTokenBody = z.object({ refreshToken: z.string().max(200) });

export const accountEndpoints = {
  signUp: endpoint({
    ...publicAuth,
    path: '/auth/signup',
    summary: 'Create an account with a password',
    body: signUpSchema,
    response: signedInSchema,
  }),
  signIn: endpoint({
    ...publicAuth,
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: signInSchema,
    response: signedInSchema,
  }),
  refresh: endpoint({
    ...publicAuth,
    rate: 'general',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    body: refreshTokenBody,
    response: signedInSchema,
  }),
  requestMagicLink: endpoint({
    ...publicAuth,
    path: '/auth/magic',
    summary: 'Mail a sign-in link',
    body: z.object({ email: emailSchema }),
    response: z.object({ delivery: z.enum(['email', 'console']) }),
  }),
  redeemMagicLink: endpoint({
    ...publicAuth,
    path: '/auth/magic/redeem',
    summary: 'Sign in, or sign up, with a mailed link',
    body: newcomerSchema.partial().extend({ token: z.string().max(200) }),
    response: signedInSchema,
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/logout', summary: 'End this sign-in' }),
  me: endpoint({ method: 'GET', path: '/me', summary: 'The signed-in account', response: accountSchema }),
  setPassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a password, and end the other sign-ins',
    body: newPasswordSchema,
    response: accountSchema,
  }),
  setAvatar: endpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Replace the avatar with a picture sent as multipart `file`',
    rate: 'upload',
    response: accountSchema,
  }),
  removeAvatar: endpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove the avatar',
    rate: 'post',
    response: accountSchema,
  }),
  deleteMe: endpoint({ method: 'DELETE', path: '/me', summary: 'Delete the account and erase its data' }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change preferences',
    body: preferencesSchema.partial(),
    response: accountSchema,
  }),
};

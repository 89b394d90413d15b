import { z } from 'zod';
import * as accounts from './accounts';
import * as applications from './applications';
import * as codes from './codes';
import * as counter from './counter';
import * as keys from './keys';
import * as movements from './movements';
import * as notifications from './notifications';
import * as partners from './partners';
import * as plans from './plans';
import { route } from './route';

/**
 * The JSON API. The server, the app, the in-memory server and the OpenAPI file
 * all take their paths, access rules and shapes from this table.
 */
export const ROUTES = {
  health: route('public', 'GET /health', {
    summary: 'Whether the server can reach its database',
    reply: z.object({ status: z.literal('ok') }),
  }),

  signUp: route('public', 'POST /auth/signup', {
    summary: 'Create an account, and mail a link that proves its address',
    input: accounts.signUpSchema,
    status: 201,
    reply: accounts.signedInSchema,
  }),
  signIn: route('public', 'POST /auth/login', {
    summary: 'Sign in with a password',
    input: accounts.signInSchema,
    reply: accounts.signedInSchema,
  }),
  requestLink: route('public', 'POST /auth/magic-link', {
    summary: 'Mail a sign-in link, whether or not the address is known',
    input: accounts.linkRequestSchema,
    status: 202,
  }),
  redeemLink: route('public', 'POST /auth/magic-link/redeem', {
    summary: 'Sign in with a link. Send the bearer header too, if signed in',
    input: accounts.linkRedemptionSchema,
    reply: accounts.signedInSchema,
  }),
  signOut: route('signedIn', 'POST /auth/logout', {
    summary: 'End this session',
    status: 204,
  }),

  getAccount: route('signedIn', 'GET /account', {
    summary: 'The signed-in user',
    reply: accounts.userSchema,
  }),
  updateAccount: route('signedIn', 'PATCH /account', {
    summary: 'Change notification switches',
    input: accounts.accountChangeSchema,
    reply: accounts.userSchema,
  }),
  changePassword: route('signedIn', 'POST /account/password', {
    summary: 'Set the password, and end every other session',
    input: accounts.passwordChangeSchema,
    status: 204,
  }),
  deleteAccount: route('signedIn', 'POST /account/deletion', {
    summary: 'Delete the account and its data',
    input: accounts.deletionSchema,
    status: 204,
  }),

  listKeys: route('owner', 'GET /keys', {
    summary: 'The owner’s keys, oldest first',
    input: keys.keyFilterSchema,
    reply: keys.keyListSchema,
  }),
  addKey: route('owner', 'POST /keys', {
    summary: 'Link a fob to a new key',
    input: keys.newKeySchema,
    status: 201,
    reply: keys.keySchema,
  }),
  getKey: route('owner', 'GET /keys/:id', {
    summary: 'A key with its active codes, then its 20 latest other codes',
    reply: keys.keyDetailSchema,
  }),
  updateKey: route('owner', 'PATCH /keys/:id', {
    summary: 'Rename a key, or choose its home partner',
    input: keys.keyChangeSchema,
    reply: keys.keySchema,
  }),
  reclaimKey: route('owner', 'POST /keys/:id/reclaim', {
    summary: 'Say that a collected key is back with its owner',
    reply: keys.keySchema,
  }),
  archiveKey: route('owner', 'POST /keys/:id/archive', {
    summary: 'Archive a key, revoke its codes and free its fob',
    reply: keys.keySchema,
  }),

  issueCode: route('owner', 'POST /keys/:id/codes', {
    summary: 'Issue a code. No other reply ever holds its characters',
    input: codes.newCodeSchema,
    status: 201,
    reply: codes.issuedSchema,
  }),
  revokeCode: route('owner', 'POST /codes/:id/revoke', {
    summary: 'Revoke a code',
    reply: codes.codeSchema,
  }),
  replaceCode: route('owner', 'POST /codes/:id/replace', {
    summary: 'Revoke a code and issue new characters for the same window',
    status: 201,
    reply: codes.issuedSchema,
  }),

  validateCode: route('staff', 'POST /codes/validate', {
    summary: 'Give the verdict on a fob and a code, without spending the code',
    input: counter.presentedSchema,
    reply: counter.approvalSchema,
    idempotent: true,
  }),
  confirmCode: route('staff', 'POST /codes/confirm', {
    summary: 'Give the verdict again, spend the code and record the hand-over',
    input: counter.presentedSchema,
    reply: counter.receiptSchema,
    idempotent: true,
  }),
  listHeldFobs: route('staff', 'GET /counter/fobs', {
    summary: 'The fobs that this shop holds',
    reply: counter.shelfSchema,
  }),

  searchPartners: route('owner', 'GET /partners', {
    summary: 'Active partners near a point, nearest first, or in a city',
    input: partners.partnerSearchSchema,
    reply: partners.partnerListSchema,
  }),
  applyAsPartner: route('public', 'POST /partner-applications', {
    summary: 'Ask to become a partner',
    input: applications.newApplicationSchema,
    status: 201,
    reply: applications.applicationReceiptSchema,
  }),

  listMovements: route('owner', 'GET /movements', {
    summary: 'Hand-overs with from <= at < to, newest first',
    input: movements.movementFilterSchema,
    reply: movements.movementPageSchema,
  }),
  listNotifications: route('owner', 'GET /notifications', {
    summary: 'The 50 latest notifications, newest first',
    reply: notifications.noticeListSchema,
  }),

  getPlan: route('owner', 'GET /subscription', {
    summary: 'The plan and this period’s use',
    reply: plans.planSchema,
  }),
  choosePlan: route('owner', 'POST /subscription', {
    summary: 'Report a purchase, or choose Free',
    input: plans.planChoiceSchema,
    reply: plans.planSchema,
  }),
};

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

/** A route's body or query as a client sends it. */
export type Sent<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** The same, once it has been checked and tidied. */
export type Input<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type Reply<Name extends RouteName> = z.output<Routes[Name]['reply']>;
export type AccessOf<Name extends RouteName> = Routes[Name]['access'];

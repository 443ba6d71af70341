import {
  accountSummarySchema,
  profileChangesSchema,
  profileSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@landlord-tenant/domain';
import { OPEN_TO_ALL, type Routes } from '../http/context';
import { NO_CONTENT } from '../http/schemas';
import { signIn, signUp } from './credentials';
import { changeProfile, readProfile } from './profiles';
import { deleteAccount, summarizeAccount } from './removal';
import { endSession } from './sessions';

export const accountRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.post(
    '/auth/signup',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Create an account',
        body: signUpSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await signUp(services, body))
  );

  app.post(
    '/auth/signin',
    {
      schema: {
        ...OPEN_TO_ALL,
        summary: 'Start a session',
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => signIn(services, body, ip)
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async ({ caller, headers }, reply) => {
      await endSession(db, headers.authorization);
      await services.push.dropEnded(caller.id);
      return reply.code(204).send();
    }
  );

  app.get(
    '/profile',
    { schema: { summary: 'Read your profile', response: { 200: profileSchema } } },
    ({ caller }) => readProfile(db, caller.id)
  );

  app.patch(
    '/profile',
    {
      schema: {
        summary: 'Change your profile',
        body: profileChangesSchema,
        response: { 200: profileSchema },
      },
    },
    ({ caller, body }) => changeProfile(db, caller.id, body)
  );

  app.get(
    '/account/summary',
    {
      schema: {
        summary: 'Count what deleting your account would remove',
        response: { 200: accountSummarySchema },
      },
    },
    ({ caller }) => summarizeAccount(db, caller.id)
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete your account, with its properties and files',
        response: NO_CONTENT,
      },
    },
    async ({ caller }, reply) => {
      await deleteAccount(services, caller.id);
      return reply.code(204).send();
    }
  );
};

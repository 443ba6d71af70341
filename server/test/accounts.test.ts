import { describe, expect, test } from 'vitest';
import { PASSWORD, refused, START, TestServer, useServer } from './support/harness';

const server = useServer();
const signIn = (email, password, on = server) =>
  on.client().post('/auth/signin', { email, password });

describe('signing up and in', () => {
  test('a new account has a session and no role yet', async () => {
    const user = await server.signUp({ phone: '+977 980 000 0000', time_zone: 'Asia/Kathmandu' });
    expect(await user.ok.get('/profile')).toEqual({
      id: user.id,
      email: user.email,
      display_name: 'Asha Rai',
      phone: '+977 980 000 0000',
      active_role: null,
      push_token: null,
      time_zone: 'Asia/Kathmandu',
      notifications_enabled: true,
      default_currency: null,
      created_at: START,
    });
  });

  test('an email is the same in any case', async () => {
    await server.signUp({ email: 'Mina@Example.com' });
    expect((await signIn(' mina@EXAMPLE.com ', PASSWORD)).status).toBe(200);
    const again = { email: 'MINA@example.com', password: PASSWORD, display_name: 'Mina' };
    expect(await server.client().post('/auth/signup', again)).toMatchObject(
      refused(409, 'email_taken', 'email')
    );
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.signUp();
    const wrong = await signIn(email, 'not the password');
    expect(wrong).toMatchObject(refused(401, 'wrong_credentials'));
    expect((await signIn('nobody@example.com', PASSWORD)).body).toEqual(wrong.body);
  });

  test('neither the password nor the token is stored', async () => {
    const { token } = await server.signUp();
    const accounts = await server.db.selectFrom('accounts').selectAll().execute();
    const stored = JSON.stringify([
      accounts,
      await server.db.selectFrom('sessions').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });

  test('signing out ends that session only', async () => {
    const phone = await server.signUp();
    const tablet = server.client((await signIn(phone.email, PASSWORD)).body.token);
    await phone.ok.post('/auth/signout');
    expect(await phone.get('/profile')).toMatchObject(refused(401, 'no_session'));
    expect((await tablet.get('/profile')).status).toBe(200);
  });
});

describe('guessing a password', () => {
  test('ten failures block the email on every process until the window passes', async () => {
    const { email } = await server.signUp();
    const other = await new TestServer().start(server.storage);
    for (let tries = 0; tries < 10; tries++) {
      expect((await signIn(email, 'a wrong guess', tries % 2 ? server : other)).status).toBe(401);
    }
    await other.stop();
    expect(await signIn(email, PASSWORD)).toMatchObject(refused(429, 'too_many_attempts'));
    expect((await signIn((await server.signUp()).email, PASSWORD)).status).toBe(200);
    server.advanceMinutes(15);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('right passwords are never limited', async () => {
    const { email } = await server.signUp();
    const replies = await Promise.all(Array.from({ length: 16 }, () => signIn(email, PASSWORD)));
    expect(replies.map(({ status }) => status)).toEqual(Array(16).fill(200));
  });
});

test('a profile change touches only what it carries', async () => {
  const user = await server.signUp({ phone: '9800000000' });
  await user.ok.patch('/profile', { active_role: 'tenant', notifications_enabled: false });
  expect(await user.ok.patch('/profile', {})).toMatchObject({
    active_role: 'tenant',
    notifications_enabled: false,
    phone: '9800000000',
  });
  expect(await user.ok.patch('/profile', { phone: '' })).toMatchObject({ phone: null });
  expect(await user.patch('/profile', { time_zone: 'Mars/Olympus' })).toMatchObject(
    refused(400, 'invalid', 'time_zone')
  );
});

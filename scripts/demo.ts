import { EXAMPLE_ACCOUNT, seedExampleAccount } from './support/example-account';
import { withThrowawayServer } from './support/throwaway-server';

await withThrowawayServer(process.env, async (url) => {
  await seedExampleAccount(url);
  console.log(`Listening on ${url}`);
  console.log(`Sign in as ${EXAMPLE_ACCOUNT.email} with the password ${EXAMPLE_ACCOUNT.password}`);
  console.log('What you enter is thrown away when the demo stops.');
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
});

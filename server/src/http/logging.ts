import type { FastifyServerOptions } from 'fastify';

/** The compressor reports this as an error, and on a poor connection it is routine. */
const isHangUp = (logged: unknown): boolean =>
  logged instanceof Error && logged.message === 'premature close';

export const LOGGING: FastifyServerOptions['logger'] = {
  level: 'warn',
  hooks: {
    logMethod(args, write) {
      if (!isHangUp(args[0])) write.apply(this, args);
    },
  },
};

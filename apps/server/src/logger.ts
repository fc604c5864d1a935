import winston from 'winston';

export interface Logger {
  info(message: string, details?: object): void;
  error(message: string, details?: object): void;
}

export interface ErrorDescription {
  name: string;
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

export function createLogger(level: string): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/**
 * Describes an error and its causes without their messages, in which Drizzle, PostgreSQL and
 * SMTP servers quote query parameters and addresses.
 */
export function describeError(error: unknown): ErrorDescription {
  if (typeof error !== 'object' || error === null) return { name: typeof error };
  const { code, stack, message = '', cause } = error as Partial<NodeJS.ErrnoException>;
  return {
    name: error.constructor.name,
    code,
    stackFrames: stack
      ?.replace(message, '')
      .match(/(?<=^ {4}at ).+/gm)
      ?.slice(0, 6),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

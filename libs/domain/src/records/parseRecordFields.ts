import { z } from 'zod';
import { getRecordDefinition, type RecordFields, type RecordType } from './registry';

/** Compiling a schema takes milliseconds on Hermes, which only a bulk operation earns back. */
const PARSE_COUNT_BEFORE_COMPILING = 200;

const parsersByType = new Map<
  RecordType,
  { schema: z.ZodType<RecordFields>; parseCount: number }
>();

export function parseRecordFields(
  type: RecordType,
  fields: unknown,
): z.ZodSafeParseResult<RecordFields> {
  const parser = parsersByType.get(type) ?? {
    schema: getRecordDefinition(type).schema,
    parseCount: 0,
  };
  parsersByType.set(type, parser);
  if (parser.parseCount++ === PARSE_COUNT_BEFORE_COMPILING)
    parser.schema = z.compile(parser.schema);
  return parser.schema.safeParse(fields);
}

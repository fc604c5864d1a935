import { decodeXML } from 'entities';
import { Parser } from 'htmlparser2';
import { ImportError, type Steps } from '../importTypes';
import { createFixedCells, createFixedTable } from './createFixedTable';
import type { StatementRow, StatementTable } from './statementTypes';

const CHUNK_LENGTH = 8192;

/** OFX 1 is SGML, whose values have no end tags, so a value is the text after its start tag. */
export function* readOfxStatement(text: string): Steps<StatementTable> {
  if (!/<\/OFX>/i.test(text.slice(-CHUNK_LENGTH))) {
    throw new ImportError('This statement is cut off before its end. Download it again.');
  }
  const rows: StatementRow[] = [];
  let fields: Record<string, string> | null = null;
  let openTag = '';
  let accountNumber = '';

  function addRow(values: Record<string, string>): void {
    rows.push({
      rowNumber: rows.length + 1,
      bankId: values.fitid?.trim(),
      cells: createFixedCells({
        date: (values.dtposted ?? values.dtuser)?.trim().slice(0, 8),
        amount: values.trnamt,
        // Some banks escape their text twice.
        description: decodeXML(values.name ?? ''),
        memo: decodeXML(values.memo ?? ''),
        account: `Account ${accountNumber.trim().slice(-4)}`,
      }),
    });
  }

  const parser = new Parser(
    {
      onopentagname(name) {
        openTag = name;
        if (name === 'acctid' && !fields) accountNumber = '';
        if (name !== 'stmttrn') return;
        if (fields) addRow(fields);
        fields = {};
      },
      ontext(value) {
        if (fields) fields[openTag] = (fields[openTag] ?? '') + value;
        else if (openTag === 'acctid') accountNumber += value;
      },
      onclosetag(name) {
        openTag = '';
        if (name !== 'stmttrn' || !fields) return;
        addRow(fields);
        fields = null;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield;
  }
  parser.end();
  return createFixedTable('ofx', rows);
}

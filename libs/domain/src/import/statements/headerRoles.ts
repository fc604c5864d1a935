import type { ColumnRole } from './statementTypes';

export type HeaderRole = ColumnRole | 'balance' | 'ignored';

/**
 * Patterns over normalized headers. The first match gives a header its role, and among the headers
 * with one role the earlier pattern is preferred.
 */
const HEADER_PATTERNS: [HeaderRole, RegExp][] = [
  ['date', /^(trans(action)? ?date|date|datum|fecha|data|buchungs(tag|datum)|booking date)$/],
  ['balance', /balance|\bbal\b|saldo|solde|kontostand/],
  [
    'ignored',
    /\b(id|number|no|nr|iban|bic|rate|code|foreign|fee)\b|nummer|^(original|local) (amount|currency)/,
  ],
  ['date', /date\b|\bdata\b|datum|fecha|\bdato\b|posted|^buchung$|日付|日期|дата/],
  ['date', /valuta$|wertstellung|^(day|time ?stamp|created|when)$/],
  [
    'direction',
    /^(debit (or )?credit|credit (or )?debit|dr cr|cr dr|d c|c d|af bij|soll haben|s h|in out)\b/,
  ],
  [
    'debit',
    /\b(debits?|debito|debet|withdrawals?|outflow|out|spent|charges?|expenses?|soll|cargos?|uscite|addebiti|belastung|ausgang|ausgaben?|af)\b/,
  ],
  [
    'credit',
    /\b(credits?|credito|deposits?|inflow|(paid|money|amount) in$|^in$|received|income|haben|abonos?|entrate|accrediti|gutschrift|eingang|einnahmen?|bij)\b|^(paid|money) in\b/,
  ],
  ['amount', /^(amount|betrag|montant|importe?|importo|bedrag|valor|belopp|kwota|umsatz)\b/],
  ['amount', /amount|\bamt\b|betrag|^(value|sum|total|net)\b|金額|金额|сумма/],
  ['direction', /\btype\b|direction|indicator|typ$/],
  ['category', /^(category|kategorie|categorie|categoria)$/],
  ['category', /[ck]ategor/],
  ['account', /^(account|account ?name|kontoname)$/],
  ['status', /^(status|state)$/],
  [
    'description',
    /payee|merchant|counter ?party|empfanger|beguenstigter|begunstigter|beneficia|^(name|naam)\b/,
  ],
  [
    'description',
    /^(transaction )?(description|details|narrative|narration|particulars|libelle|concepto|descri\w+|omschrijving)$/,
  ],
  ['memo', /^(memo|notes?|verwendungszweck|vwz ?1|mededelingen|reference|remarks|purpose)$/],
  ['description', /descri|beschreibung|buchungstext|details|libelle|^text$/],
];

export interface HeaderMatch {
  role: HeaderRole;
  /** Lower is better. */
  rank: number;
}

export function matchHeader(normalizedName: string): HeaderMatch | null {
  const rank = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(normalizedName));
  const role = HEADER_PATTERNS[rank]?.[0];
  return role ? { role, rank } : null;
}

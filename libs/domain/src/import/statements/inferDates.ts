import type { Steps } from '../importTypes';
import { forEachInSteps, mapInSteps } from '../steps';
import { parseDateText, type DateOrder, type DateReadings } from '../text/parseDateText';

export interface InferredDates {
  dates: (string | null)[];
  dateOrder: DateOrder | undefined;
  /** A text whose meaning depends on an order that the other texts do not settle. */
  ambiguousText: string | undefined;
}

/** `chosenOrder` applies only where `texts` prove neither order, or both. */
export function* inferDates(
  texts: readonly string[],
  chosenOrder?: DateOrder,
): Steps<InferredDates> {
  const readingsByText = new Map<string, DateReadings>();
  const provenOrders = new Set<DateOrder>();
  let dependentText: string | undefined;
  yield* forEachInSteps(texts, (text) => {
    if (readingsByText.has(text)) return;
    const readings = parseDateText(text);
    const { dayFirst, monthFirst } = readings;
    readingsByText.set(text, readings);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) dependentText ??= text;
    else if (dayFirst !== monthFirst) provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  });
  const [provenOrder] = provenOrders.size === 1 ? [...provenOrders] : [];
  const dateOrder = provenOrder ?? chosenOrder;
  const previewOrder = dateOrder ?? (dependentText?.includes('/') ? 'monthFirst' : 'dayFirst');
  const dates = yield* mapInSteps(texts, (text) => {
    const readings = readingsByText.get(text);
    return readings?.[previewOrder] ?? readings?.dayFirst ?? readings?.monthFirst ?? null;
  });
  return { dates, dateOrder, ambiguousText: provenOrder ? undefined : dependentText };
}

import { compareText } from '../text';

const DAY_START_TIME = '07:00';
const DAY_END_TIME = '22:00';
const MIN_SLOT_MINUTES = 15;

/** Local times within one day. `24:00` is its end. */
export interface TimeSlot {
  startTime: string;
  endTime: string;
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The gaps of 15 minutes or more between `busySlots`, from `currentTime` until the evening. */
export function findFreeSlots(busySlots: readonly TimeSlot[], currentTime: string): TimeSlot[] {
  const evening = { startTime: DAY_END_TIME, endTime: '24:00' };
  const sortedSlots = [...busySlots, evening].sort((left, right) =>
    compareText(left.startTime, right.startTime),
  );
  const freeSlots: TimeSlot[] = [];
  let startTime = currentTime > DAY_START_TIME ? currentTime : DAY_START_TIME;
  for (const busySlot of sortedSlots) {
    if (toMinutes(busySlot.startTime) - toMinutes(startTime) >= MIN_SLOT_MINUTES) {
      freeSlots.push({ startTime, endTime: busySlot.startTime });
    }
    if (busySlot.endTime > startTime) startTime = busySlot.endTime;
  }
  return freeSlots;
}

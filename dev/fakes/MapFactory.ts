/** Supplies the maps that hold a fake's durable state. The preview passes persistent ones. */
export type MapFactory = <Value>(name: string) => Map<string, Value>;

export const createMemoryMap: MapFactory = () => new Map();

export const flashListDefaults = {
  // FlashList commits and measures each batch before the first paint. Its default is two rows.
  overrideProps: { initialDrawBatchSize: 8 },
  // Anchoring would hide a record added at the top of the list.
  maintainVisibleContentPosition: { disabled: true },
};

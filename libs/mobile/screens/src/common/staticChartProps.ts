/** gifted-charts runs timed animations for seconds after a mount, even when it shows none of them. */
export const STATIC_CHART_PROPS = { animationDuration: 0 };

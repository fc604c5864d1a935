import {
  describeProximity,
  getDayTimes,
  getOccurrenceStartAt,
  listOccurrenceDetails,
  type DayTimes,
  type EventOccurrence,
} from '@daykeep/domain/calendar';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectLocale, selectNow } from '@daykeep/state/environment';
import { createStyles, ListRow, Text, useTheme } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';

const TIME_FONT_SCALE = 1.3;
const TIME_COLUMN_WIDTHS = { clock24: 50, clock12: 72 };

interface EventRowProps {
  occurrence: EventOccurrence;
  /** The day that the surrounding list shows. */
  date: string;
}

/** Returns the two lines of the time column. The second can be empty. */
function formatTimeLines(
  { startTime, endTime }: DayTimes,
  formatTime: (time: string) => string,
): [string, string] {
  if (startTime) return [formatTime(startTime), endTime ? formatTime(endTime) : ''];
  return endTime ? ['Until', formatTime(endTime)] : ['All day', ''];
}

export const EventRow = memo(function EventRow({ occurrence, date }: EventRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { timeZone, uses24HourClock } = useAppSelector(selectLocale);
  const proximity = useAppSelector((state) =>
    date === state.environment.today ? describeProximity(occurrence, selectNow(state)) : null,
  );
  const { event } = occurrence;
  const [firstLine, secondLine] = formatTimeLines(
    getDayTimes(occurrence, date, timeZone),
    formatTime,
  );
  const details = [proximity, ...listOccurrenceDetails(occurrence, date)].filter(Boolean);
  const minWidth =
    TIME_COLUMN_WIDTHS[uses24HourClock ? 'clock24' : 'clock12'] *
    Math.min(fontScale, TIME_FONT_SCALE);

  const leading = (
    <View style={styles.leading}>
      <View style={{ minWidth }}>
        <Text variant="small" weight="semibold" isTabular maxFontSizeMultiplier={TIME_FONT_SCALE}>
          {firstLine}
        </Text>
        {secondLine ? (
          <Text
            variant="caption"
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={TIME_FONT_SCALE}
          >
            {secondLine}
          </Text>
        ) : null}
      </View>
      <View style={[styles.bar, { backgroundColor: colors[event.color] }]} />
    </View>
  );
  const subtitle = details.length > 0 && (
    <Text variant="caption" color="textMuted" numberOfLines={2}>
      {details.slice(0, 2).join(' · ')}
    </Text>
  );

  return (
    <ListRow
      title={event.title}
      subtitle={subtitle}
      leading={leading}
      onPress={() =>
        navigation.navigate('EventEditor', {
          eventId: event.id,
          occurrenceStartAt: getOccurrenceStartAt(occurrence),
        })
      }
    />
  );
});

const useStyles = createStyles(({ radii, spacing }) => ({
  leading: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 3, borderRadius: radii.pill },
}));

export { UiProvider } from './UiProvider';

export { applyOpacity, paletteColors } from './theme/colors';
export type { ColorName, PaletteColor } from './theme/colors';
export { createStyles } from './theme/createStyles';
export { durationsMs, sizes, spacing } from './theme/metrics';
export { useTheme, type ColorScheme } from './theme/ThemeProvider';
export { fonts, maxFontScale, typography } from './theme/typography';

export type { Action } from './primitives/Action';
export { ColorDot } from './primitives/ColorDot';
export { Icon, type IconComponent } from './primitives/Icon';
export { IconTile } from './primitives/IconTile';
export { Logo } from './primitives/Logo';
export { Inline, Stack } from './primitives/Stack';
export { Text, type TextProps } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export { UserActivityContext, UserActivityView } from './primitives/userActivity';

export { FormBody, ScrollBody, StaticBody } from './screen/bodies';
export { HeaderButton } from './screen/HeaderButton';
export { ListBody } from './screen/ListBody';
export { Screen } from './screen/Screen';
export { BottomInsetConsumedContext } from './screen/ScreenContext';
export type { ScreenHeader } from './screen/ScreenHeader';
export { SectionListBody } from './screen/SectionListBody';
export { TabBar, type TabItem } from './screen/TabBar';

export { Card } from './lists/Card';
export { getRowPosition } from './lists/flattenSections';
export type { ListSection, RowPosition } from './lists/flattenSections';
export { ListRow, type ListRowProps } from './lists/ListRow';
export { CardRow, Divider, RowGroup } from './lists/RowGroup';
export { Section, SectionHeader } from './lists/Section';
export { SwipeRow, type SwipeAction } from './lists/SwipeRow';
export { SwitchRow } from './lists/SwitchRow';

export { Button, type ButtonProps } from './controls/Button';
export { Checkbox } from './controls/Checkbox';
export { Chip, ChipGroup } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { Slider } from './controls/Slider';
export { Stepper } from './controls/Stepper';
export { useDeferredCheck } from './controls/useDeferredCheck';

export { CodeField } from './fields/CodeField';
export { Field } from './fields/Field';
export { FieldError } from './fields/FieldError';
export { Keypad, type KeypadKey } from './fields/Keypad';
export { PinDots } from './fields/PinDots';
export { PlainInput, type PlainInputProps } from './fields/PlainInput';
export { SearchField } from './fields/SearchField';
export { TextField, type TextFieldProps } from './fields/TextField';

export { ColorPicker } from './pickers/ColorPicker';
export { getCatalogIcon, type CatalogIconName } from './pickers/iconCatalog';
export { IconPicker } from './pickers/IconPicker';

export { Badge, CountBadge } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { EmptyRow, EmptyState } from './feedback/EmptyState';
export { ProgressBar } from './feedback/ProgressBar';
export { ProgressRing } from './feedback/ProgressRing';
export { Skeleton, SkeletonRows } from './feedback/Skeleton';
export { useAnnouncement } from './feedback/useAnnouncement';

export { ActionSheet, type MenuAction } from './overlays/ActionSheet';
export { useIsScreenFocused } from './screen/useIsScreenFocused';
export { useIsContentCovered } from './overlays/ContentCoveredContext';
export { OptionSheet, type SheetOption } from './overlays/OptionSheet';
export { OverlayProvider } from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export { useSnackbar } from './overlays/SnackbarProvider';
export { useChoice, useConfirm } from './overlays/useConfirm';
